"""Encodes inputs as an HTTP request, including values that an HTTP client would refuse to encode."""

import json
from urllib.parse import quote, urlencode

BOUNDARY = "tappet-test-boundary"
MULTIPART_CONTENT_TYPE = f"multipart/form-data; boundary={BOUNDARY}"

# JSON text that json.dumps cannot produce, by the string that stands for it.
RAW_JSON = {
    "<300 nested arrays>": "[" * 300 + "]" * 300,
    "<900 nested objects>": '{"a":' * 900 + "1" + "}" * 900,
    "<100,000 nested arrays>": "[" * 100_000 + "]" * 100_000,
    "<5,000 digits>": "9" * 5000,
    "<1e999>": "1e999",
}


def encode_text(value):
    return value if isinstance(value, bytes) else str(value).encode(errors="surrogatepass")


def encode_json(value):
    text = json.dumps(value)
    for name, raw_json in RAW_JSON.items():
        text = text.replace(f'"{name}"', raw_json)
    return text.encode()


def encode_form(form):
    parts = []
    for name, value in form.items():
        headers = f'--{BOUNDARY}\r\nContent-Disposition: form-data; name="{name}"'
        if isinstance(value, dict) and "filename" in value:
            headers += f'; filename="{value["filename"]}"'
            value = value["content"]
        parts += [headers, "", value]
    return b"\r\n".join(map(encode_text, [*parts, f"--{BOUNDARY}--", ""]))


def encode_query(query):
    return urlencode(
        [
            (name, encode_text(element))
            for name, value in query.items()
            for element in (value if isinstance(value, list) else [value])
        ]
    )


def quote_values(values):
    return {name: quote(encode_text(value), safe="=,") for name, value in values.items()}


def encode_request(operation, inputs):
    """Return the keyword arguments of TestClient.request."""
    method, path_template = operation.route.split()
    path = operation.prefix + path_template.format(**quote_values(inputs.get("path", {})))
    headers = quote_values(inputs.get("header", {}))
    content = b""
    if "json" in inputs:
        headers["Content-Type"], content = "application/json", encode_json(inputs["json"])
    if "form" in inputs:
        headers["Content-Type"], content = MULTIPART_CONTENT_TYPE, encode_form(inputs["form"])
    url = f"{path}?{encode_query(inputs.get('query', {}))}"
    return {"method": method, "url": url, "headers": headers, "content": content}
