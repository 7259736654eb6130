"""Declarations that validate requests, serialise responses and generate OpenAPI."""
