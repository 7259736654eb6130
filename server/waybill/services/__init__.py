"""Business rules and company scoping. Services never commit and never read the request."""
