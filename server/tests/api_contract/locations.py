"""Addresses values in nested dictionaries and lists. A location is a tuple of keys and indexes."""


def walk_values(value, location=()):
    """Yield the location and the value of every leaf."""
    if isinstance(value, dict | list):
        for key, child in value.items() if isinstance(value, dict) else enumerate(value):
            yield from walk_values(child, (*location, key))
    else:
        yield location, value


def replace_value(container, location, value):
    """Return a copy of container that has value at location."""
    key, *child_location = location
    result = container.copy()
    result[key] = replace_value(container[key], child_location, value) if child_location else value
    return result


def format_location(location):
    return ".".join(map(str, location))
