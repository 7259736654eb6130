"""Readers that turn an uploaded CSV, XLSX or GTFS file into stops or booking rows.

They run in a child process (see `child_process`), so they import neither Flask nor the models.
"""
