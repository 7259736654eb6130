"""Invented companies, people and trips, timed relative to the moment of seeding."""
