"""How a checklist item is written in a cell, one item per line: "[x] Lock out the motor (required)"."""

DONE_PREFIX = "[x] "
PENDING_PREFIX = "[ ] "
MANDATORY_SUFFIX = " (required)"
