"""Trains the text line recognizer in backend/models/."""
