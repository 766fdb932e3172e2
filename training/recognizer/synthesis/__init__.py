"""Seeded synthesis of training lines as ink coverage: 0 is paper and 255 is ink."""
