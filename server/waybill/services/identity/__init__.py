"""Companies, accounts, sessions and credentials."""
