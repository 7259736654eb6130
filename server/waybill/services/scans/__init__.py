"""Ticket scans: recording them, their conflicts, corrections and history."""
