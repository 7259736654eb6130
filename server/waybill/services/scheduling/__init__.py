"""Trips: their schedule, captain, status and summaries."""
