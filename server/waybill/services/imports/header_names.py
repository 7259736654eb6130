"""The usual header names of each field, in the form that `normalize_name` gives them."""

from waybill.services.imports.layout import HeaderNames

MINUTES_HEADER_NAMES = [
    "offsetmin",
    "offset",
    "offsetminutes",
    "offsetmins",
    "minutes",
    "min",
    "mins",
    "minutesfromdeparture",
    "minutesfromstart",
    "minutesafterdeparture",
]

STOP_HEADER_NAMES: HeaderNames = {
    "name": [
        *["stopname", "name", "stop", "stops", "busstop", "busstopname", "stationname"],
        *["station", "location", "place", "haltestelle", "arret", "parada", "fermata"],
    ],
    "time": [
        *MINUTES_HEADER_NAMES,
        *["time", "arrivaltime", "arrival", "arrives", "arr", "stoptime", "scheduledtime"],
        *["zeit", "uhrzeit", "ankunft", "heure", "hora", "orario"],
    ],
    "departure_time": ["departuretime", "departure", "departs", "dep", "abfahrt"],
    "lat": ["lat", "latitude", "stoplat", "breitengrad", "latitud", "latitudine"],
    "lon": [
        *["lon", "lng", "long", "longitude", "stoplon"],
        *["langengrad", "longitud", "longitudine"],
    ],
    "sequence": ["stopsequence", "sequence", "seq", "stoporder", "order"],
}

BOOKING_HEADER_NAMES: HeaderNames = {
    "external_reference": [
        *["externalreference", "externalref", "externalid", "reference", "ref", "referenceno"],
        *["bookingreference", "bookingref", "pnr", "ticketnumber", "ticketno", "orderid"],
        *["ordernumber", "orderno"],
    ],
    "passenger_name": [
        *["passengername", "passenger", "fullname", "name", "customername", "customer"],
        *["traveller", "traveler", "firstname", "givenname"],
    ],
    "last_name": ["lastname", "surname", "familyname"],
    "seat": ["seat", "seatnumber", "seatno"],
    "board_stop": [
        *["boardstop", "boardingstop", "boardingpoint", "boarding", "boardsat", "board", "from"],
        *["origin", "pickup", "pickuppoint"],
    ],
    "alight_stop": [
        *["alightstop", "alightingstop", "alightingpoint", "alighting", "getsoffat", "alight"],
        *["to", "destination", "dropoff", "droppingpoint", "droppoint"],
    ],
    "ticket_count": [
        *["ticketcount", "tickets", "numberoftickets", "nooftickets", "quantity", "qty", "pax"],
    ],
    "passenger_phone": [
        *["passengerphone", "phone", "phonenumber", "phoneno", "mobile", "mobilenumber"],
        *["mobileno", "telephone", "tel"],
    ],
    "status": ["status", "bookingstatus", "state"],
}
