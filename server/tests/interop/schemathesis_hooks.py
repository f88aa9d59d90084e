"""Make Schemathesis send the DER media types as raw bytes."""

import schemathesis

schemathesis.serializer.alias(
    ["application/ocsp-request", "application/timestamp-query"], "application/octet-stream"
)
