"""The Waybill API server."""
