"""Notifications, notes, chat, photos and mail."""
