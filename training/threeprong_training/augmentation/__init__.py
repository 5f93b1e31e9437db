"""Turns dataset photos into randomized camera frames with labels."""
