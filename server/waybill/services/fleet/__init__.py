"""Buses and routes."""
