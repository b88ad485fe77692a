"""Hypothesis strategies that alter a valid request."""

from random import Random

from hypothesis import strategies as st

from tests.api_contract.encoding import MULTIPART_CONTENT_TYPE, RAW_JSON
from tests.api_contract.example import Id
from tests.api_contract.locations import replace_value
from tests.api_contract.openapi import list_alternatives

TEXTS = [
    *(
        "",
        " ",
        "\x00",
        "a\x00b",
        "\ud800",
        "a\udfffb",
        "\r\nBcc: a",
        "\x0b\x1b\x7f\x85",
        "\u2028\u202e\uffff",
    ),
    *(
        "İß😀",
        "²",
        "%_\\",
        "'\";--",
        "<b>&{0}%s",
        "=1+1",
        "../..",
        "NaN",
        "-Infinity",
        "1e999999999",
        "1e-999999999",
    ),
    *("9" * 5000, "x" * 20_001, "bytes=9-0", "bytes=-0", f"bytes={'9' * 5000}-"),
    *("https://[", "https://xn--.example", "https://erp.example:99999", "https://erp.example/\x00"),
]
NUMBERS = [
    0,
    -1,
    1,
    0.001,
    1e-9,
    999_999_999,
    999_999_999.999,
    2**31 - 1,
    2**31,
    2**63,
    -(2**63) - 1,
    10**400,
    1e308,
]
NON_FINITE_NUMBERS = [float("nan"), float("inf"), float("-inf")]
DATES = ["0001-01-01", "1900-01-01", "1969-12-31", "2024-02-29", "2025-02-29", "2200-12-31", "9999-12-31"]
TIMES = ["T00:00:00Z", "T00:00:00+23:59", "T23:59:59.999999-23:59", "T12:00:00"]
WRONG_TYPES = [None, True, [], {}, [None], [[]], {"\x00": "\x00"}, {"\ud800": "\ud800"}, *RAW_JSON]
VALUES_BY_FORMAT = {
    "uuid": [*Id, "00000000-0000-0000-0000-000000000000"],
    "date": DATES,
    "date-time": [date + time for date in DATES for time in TIMES],
    "email": [
        "İ@example.com",
        "a@😀.example",
        "a\x00@example.com",
        "\ud800@example.com",
        "A <a@example.com>",
    ],
}
CONTENT_TYPES = [
    *("", "text/plain", "application/json", "application/x-www-form-urlencoded", "multipart/form-data"),
    *(f"multipart/form-data; boundary={boundary}" for boundary in ("", "other", "x" * 5000)),
    *(
        f"{MULTIPART_CONTENT_TYPE}; charset={charset}"
        for charset in ("unknown", "utf-16", "idna", "undefined")
    ),
]

MALFORMED_VALUES = st.sampled_from([*TEXTS, *NUMBERS, *NON_FINITE_NUMBERS]) | st.sampled_from(WRONG_TYPES)


def build_incompressible_text(length):
    return "".join(map(chr, Random(0).choices(range(0x20000, 0x2A000), k=length)))


def derive_values(schema):
    """Generate values of schema's type, at and beyond its limits."""
    return st.deferred(
        lambda: st.one_of([derive_typed_values(alternative) for alternative in list_alternatives(schema)])
    )


def derive_typed_values(schema):
    match schema:
        case {"const": value}:
            return st.just(value)
        case {"enum": values}:
            return st.sampled_from(values)
        case {"format": name} if name in VALUES_BY_FORMAT:
            return st.sampled_from(VALUES_BY_FORMAT[name])
        case {"type": "string"}:
            longest_text = build_incompressible_text(min(schema.get("maxLength", 3000), 20_000))
            return st.sampled_from([*TEXTS, longest_text]) | st.text(max_size=20)
        case {"type": "integer" | "number"}:
            limits = [int(schema[name]) for name in ("minimum", "maximum") if name in schema]
            return st.sampled_from([*limits, *NUMBERS, *NON_FINITE_NUMBERS]) | st.integers()
        case {"type": "boolean"}:
            return st.booleans()
        case {"items": item_schema}:
            items = st.lists(derive_values(item_schema), max_size=3)
            return items | items.map(lambda values: values * 2)
        case {"properties": properties}:
            optional = {name: derive_values(child) for name, child in properties.items()}
            required = {name: optional.pop(name) for name in schema.get("required", [])}
            return st.fixed_dictionaries(required, optional=optional)
        case {"additionalProperties": dict(value_schema)}:
            return st.dictionaries(st.sampled_from(TEXTS), derive_values(value_schema), max_size=2)
    return st.none()


def alter_inputs(operation):
    """Generate the example's inputs with one or two values replaced, so that the rest stays valid."""
    replacements = [
        st.tuples(st.just(location), values)
        for location, schema in operation.list_input_schemas()
        # Only a JSON body can be replaced as a whole.
        if len(location) > 1 or location == ("json",)
        for values in (derive_values(schema), MALFORMED_VALUES)
    ]

    def apply_replacements(selected_replacements):
        inputs = operation.example.inputs
        # Children first, because replacing a parent removes their locations.
        for location, value in sorted(selected_replacements, key=lambda replacement: -len(replacement[0])):
            inputs = replace_value(inputs, location, value)
        return inputs

    replacement = st.one_of(replacements)
    return (st.tuples(replacement) | st.tuples(replacement, replacement)).map(apply_replacements)


@st.composite
def corrupt_request(draw, request):
    """Generate request with another content type, a truncated body, or bytes overwritten in its body."""
    content = request["content"]
    index = draw(st.integers(0, len(content)))
    patch = draw(st.binary(min_size=1, max_size=4))
    content_type = draw(st.sampled_from(CONTENT_TYPES))
    corruptions = [
        {"headers": {"Content-Type": content_type}},
        {"content": content[:index]},
        {"content": content[:index] + patch + content[index + len(patch) :]},
    ]
    return request | draw(st.sampled_from(corruptions))
