"""Bookings, from the editor and from a marketplace."""
