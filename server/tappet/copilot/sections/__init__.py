"""Each module writes one part of an answer. Every step and figure in it is copied from a record."""
