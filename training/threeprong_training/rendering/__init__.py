"""Procedural plants and leaf litter, drawn without third-party pixels."""
