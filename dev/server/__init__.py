"""The development server: the real application with stand-ins and demo data."""
