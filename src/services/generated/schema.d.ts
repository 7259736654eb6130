// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export interface paths {
  '/accounts': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List accounts by name. */
    get: operations['listAccounts'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/accounts/{account_id}': {
    parameters: {
      query?: never;
      header?: never;
      path: {
        account_id: string;
      };
      cookie?: never;
    };
    /** Get an account. */
    get: operations['getAccount'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    /** Approve, reject, suspend or reinstate an account (agents only). */
    patch: operations['updateAccount'];
    trace?: never;
  };
  '/api-keys': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List the company's API keys, newest first. */
    get: operations['listApiKeys'];
    put?: never;
    /** Create a key for the marketplace API. */
    post: operations['createApiKey'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/api-keys/{api_key_id}': {
    parameters: {
      query?: never;
      header?: never;
      path: {
        api_key_id: string;
      };
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /** Revoke a key. It stays in the list. */
    delete: operations['revokeApiKey'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/approval': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Exchange an approval token for a session, once the account is approved. */
    post: operations['exchangeApprovalToken'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/login': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Sign in. The 403 of a pending or rejected account has `account` and `approval_token`. */
    post: operations['login'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/logout': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** End the session of one device. */
    post: operations['logout'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/password-reset': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Mail a one-time code. The response is the same whether or not the address has an account. */
    post: operations['requestPasswordReset'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/password-reset/confirm': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Set a new password with the mailed code and end every session of the account. */
    post: operations['confirmPasswordReset'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/refresh': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Rotate the refresh token. A retry returns the same new refresh token. */
    post: operations['refreshSession'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/register': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Create a pending account. */
    post: operations['register'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/bookings': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List the newest bookings, or search by the start of a name, code or external reference. */
    get: operations['listBookings'];
    put?: never;
    /** Book a seat. */
    post: operations['createBooking'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/bookings/{booking_id}': {
    parameters: {
      query?: never;
      header?: never;
      path: {
        booking_id: string;
      };
      cookie?: never;
    };
    /** Get a booking. */
    get: operations['getBooking'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    /** Edit a booking, or cancel it and free its seat. */
    patch: operations['updateBooking'];
    trace?: never;
  };
  '/bookings/{booking_id}/no-show': {
    parameters: {
      query?: never;
      header?: never;
      path: {
        booking_id: string;
      };
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Mark an unchecked booking of a departed trip as a no-show. */
    post: operations['markNoShow'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/buses': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List buses by plate. */
    get: operations['listBuses'];
    put?: never;
    /** Create a bus. */
    post: operations['createBus'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/buses/{bus_id}': {
    parameters: {
      query?: never;
      header?: never;
      path: {
        bus_id: string;
      };
      cookie?: never;
    };
    /** Get a bus. */
    get: operations['getBus'];
    put?: never;
    post?: never;
    /** Delete a bus, or archive it if past trips use it. */
    delete: operations['deleteBus'];
    options?: never;
    head?: never;
    /** Edit a bus. A seat count that would strand a booking is refused. */
    patch: operations['updateBus'];
    trace?: never;
  };
  '/companies': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List companies by name. An operator sees only their own. */
    get: operations['listCompanies'];
    put?: never;
    /** Create a company (agents only). */
    post: operations['createCompany'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/conversations': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List conversations by latest message, after the account's own support conversation. */
    get: operations['listConversations'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/conversations/{conversation_id}': {
    parameters: {
      query?: never;
      header?: never;
      path: {
        conversation_id: string;
      };
      cookie?: never;
    };
    /** Get `trip_<trip id>` or `support_<account id>`, also before its first message. */
    get: operations['getConversation'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/conversations/{conversation_id}/messages': {
    parameters: {
      query?: never;
      header?: never;
      path: {
        conversation_id: string;
      };
      cookie?: never;
    };
    /** List messages newest first or, with `after`, those after that sequence, oldest first. */
    get: operations['listMessages'];
    put?: never;
    /** Send text, an uploaded photo or both. */
    post: operations['createMessage'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/conversations/{conversation_id}/read': {
    parameters: {
      query?: never;
      header?: never;
      path: {
        conversation_id: string;
      };
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Mark the messages up to `sequence` as read. */
    post: operations['markConversationRead'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/dashboard': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Count a period's trips and list those that need action. */
    get: operations['getDashboard'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/health': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Report the database and Redis. Only a database outage gives 503. */
    get: operations['getHealth'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/instructions': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Send an instruction to the captain of `trip_id`, or to `captain_id`. */
    post: operations['createInstruction'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/marketplace/bookings/{external_reference}': {
    parameters: {
      query?: never;
      header?: never;
      path: {
        external_reference: string;
      };
      cookie?: never;
    };
    get?: never;
    /** Create, replace or cancel the booking with this reference. Repeating it changes nothing. */
    put: operations['putMarketplaceBooking'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/marketplace/trips': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List the company's trips with their free seats and remaining capacity. */
    get: operations['listMarketplaceTrips'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get the signed-in account. */
    get: operations['getMe'];
    put?: never;
    post?: never;
    /** Erase the account's personal data and keep its trip history. */
    delete: operations['deleteMe'];
    options?: never;
    head?: never;
    /** Report the device's push token and time zone. */
    patch: operations['updateMe'];
    trace?: never;
  };
  '/me/password': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Change the password and sign out the other devices. */
    post: operations['changePassword'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/notices': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List the instructions, changes and cancellations sent to captains, and when each was read. */
    get: operations['listNotices'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/notifications': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List the account's inbox, newest first. */
    get: operations['listNotifications'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/notifications/read': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Mark the notifications with `ids`, those of `trip_id`, or `all` as read. */
    post: operations['markNotificationsRead'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/routes': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List routes by name. */
    get: operations['listRoutes'];
    put?: never;
    /** Create a route. */
    post: operations['createRoute'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/routes/import-preview': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Read stops from a CSV, XLSX or GTFS zip file. Saves nothing. */
    post: operations['previewStopImport'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/routes/{route_id}': {
    parameters: {
      query?: never;
      header?: never;
      path: {
        route_id: string;
      };
      cookie?: never;
    };
    /** Get a route. */
    get: operations['getRoute'];
    put?: never;
    post?: never;
    /** Delete a route, or archive it if past trips use it. */
    delete: operations['deleteRoute'];
    options?: never;
    head?: never;
    /** Edit a route. New stops apply to its scheduled trips only. */
    patch: operations['updateRoute'];
    trace?: never;
  };
  '/trips': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List, by departure, the trips that overlap a period. */
    get: operations['listTrips'];
    put?: never;
    /** Create a trip and notify its captain. */
    post: operations['createTrip'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/trips/batch': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Repeat a trip on chosen weekdays, or preview the dates with `dry_run`. */
    post: operations['createTripBatch'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/trips/{trip_id}': {
    parameters: {
      query?: never;
      header?: never;
      path: {
        trip_id: string;
      };
      cookie?: never;
    };
    /** Get a trip with its stops and notes. */
    get: operations['getTrip'];
    put?: never;
    post?: never;
    /** Delete a scheduled trip that has no bookings. */
    delete: operations['deleteTrip'];
    options?: never;
    head?: never;
    /** Edit a trip, advance its status or cancel it. A stale `version` gives 409. */
    patch: operations['updateTrip'];
    trace?: never;
  };
  '/trips/{trip_id}/bookings/import': {
    parameters: {
      query?: never;
      header?: never;
      path: {
        trip_id: string;
      };
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Apply every row of a CSV or XLSX file to the trip, or none if a row is refused. */
    post: operations['importBookings'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/trips/{trip_id}/bookings/import-preview': {
    parameters: {
      query?: never;
      header?: never;
      path: {
        trip_id: string;
      };
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Show what importing a CSV or XLSX file would do to the trip's bookings. Saves nothing. */
    post: operations['previewBookingImport'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/trips/{trip_id}/manifest': {
    parameters: {
      query?: never;
      header?: never;
      path: {
        trip_id: string;
      };
      cookie?: never;
    };
    /** Get a trip with all of its bookings, under an ETag. */
    get: operations['getManifest'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/trips/{trip_id}/notes': {
    parameters: {
      query?: never;
      header?: never;
      path: {
        trip_id: string;
      };
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Add a note to a trip and notify the company's operators. */
    post: operations['createNote'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/trips/{trip_id}/validations': {
    parameters: {
      query?: never;
      header?: never;
      path: {
        trip_id: string;
      };
      cookie?: never;
    };
    /** List a trip's scans, newest first. */
    get: operations['listValidations'];
    put?: never;
    /** Validate a ticket. A replay of `id` returns the stored result. */
    post: operations['createValidation'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/trips/{trip_id}/validations/batch': {
    parameters: {
      query?: never;
      header?: never;
      path: {
        trip_id: string;
      };
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Validate tickets in order. Each item gets an outcome or an error. */
    post: operations['createValidationBatch'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/uploads': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Store a JPEG, PNG or WebP photo for a message of `conversation_id`. */
    post: operations['createUpload'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/uploads/{upload_id}': {
    parameters: {
      query?: never;
      header?: never;
      path: {
        upload_id: string;
      };
      cookie?: never;
    };
    /** Download a photo of a conversation that the account may read. */
    get: operations['getUpload'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/validations/{validation_id}/undo': {
    parameters: {
      query?: never;
      header?: never;
      path: {
        validation_id: string;
      };
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Undo a boarding. The validation stays in the history, and a repeat changes nothing. */
    post: operations['undoValidation'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
}
export type webhooks = Record<string, never>;
export interface components {
  schemas: {
    Account: {
      company: (Record<string, never> | null) | components['schemas']['CompanySummary'];
      /** Format: uuid */
      company_id: string | null;
      /** Format: date-time */
      created_at: string;
      email: string;
      /** Format: uuid */
      id: string;
      name: string;
      /** @enum {string} */
      role: 'captain' | 'operator' | 'agent';
      /** @enum {string} */
      status: 'pending' | 'approved' | 'rejected' | 'suspended';
    };
    AccountPage: {
      items: components['schemas']['Account'][];
      next_cursor: string | null;
    };
    AccountUpdate: {
      /** @enum {string} */
      status: 'pending' | 'approved' | 'rejected' | 'suspended';
    };
    Action: {
      /**
       * Format: date-time
       * @default null
       */
      at: string | null;
      /**
       * Format: uuid
       * @description Makes a replay have no second effect
       * @default null
       */
      id: string | null;
    };
    ApiKey: {
      /** Format: date-time */
      created_at: string;
      created_by_name: string;
      /** Format: uuid */
      id: string;
      key_prefix: string;
      /** Format: date-time */
      last_used_at: string | null;
      name: string;
      /** Format: date-time */
      revoked_at: string | null;
    };
    ApiKeyCreate: {
      name: string;
    };
    ApiKeyPage: {
      items: components['schemas']['ApiKey'][];
      next_cursor: string | null;
    };
    ApprovalRequest: {
      account: components['schemas']['Account'];
      approval_token: string;
    };
    ApprovalToken: {
      approval_token: string;
    };
    Booking: {
      /** Format: uuid */
      alight_stop_id: string;
      /** Format: uuid */
      board_stop_id: string;
      booking_code: string;
      external_reference: string | null;
      /** Format: uuid */
      id: string;
      passenger_name: string;
      passenger_phone: string | null;
      readonly qr_payload: string;
      seat: number;
      /** @enum {string} */
      state: 'unchecked' | 'boarded' | 'no_show' | 'cancelled';
      ticket_count: number;
      /** Format: uuid */
      trip_id: string;
      /** Format: date-time */
      validated_at: string | null;
      /** Format: uuid */
      validated_by: string | null;
      /** Format: uuid */
      validation_id: string | null;
    };
    BookingCreate: {
      /** Format: uuid */
      alight_stop_id: string;
      /** Format: uuid */
      board_stop_id: string;
      /** @description The server generates one if it is missing */
      booking_code?: string;
      external_reference?: string | null;
      /** Format: uuid */
      id?: string;
      passenger_name: string;
      passenger_phone?: string | null;
      seat: number;
      ticket_count?: number;
      /** Format: uuid */
      trip_id: string;
    };
    BookingDetail: {
      /** Format: uuid */
      alight_stop_id: string;
      /** Format: uuid */
      board_stop_id: string;
      booking_code: string;
      external_reference: string | null;
      /** Format: uuid */
      id: string;
      passenger_name: string;
      passenger_phone: string | null;
      readonly qr_payload: string;
      seat: number;
      /** @enum {string} */
      state: 'unchecked' | 'boarded' | 'no_show' | 'cancelled';
      ticket_count: number;
      trip: components['schemas']['BookingTrip'];
      /** Format: uuid */
      trip_id: string;
      /** Format: date-time */
      validated_at: string | null;
      /** Format: uuid */
      validated_by: string | null;
      /** Format: uuid */
      validation_id: string | null;
    };
    BookingFieldChange: {
      field: string;
      previous_value: string | null;
      value: string;
    };
    BookingImportForm: {
      /** @description A zero-based column index, or -1 for none */
      alight_stop_column?: number;
      /** @description A zero-based column index, or -1 for none */
      board_stop_column?: number;
      /** @description Refuses the import unless it matches this preview */
      digest?: string;
      /** @enum {string} */
      encoding?:
        | 'utf_8'
        | 'utf_16'
        | 'utf_16_le'
        | 'utf_16_be'
        | 'utf_32'
        | 'cp1252'
        | 'cp1251'
        | 'cp1253'
        | 'cp1255'
        | 'cp1256'
        | 'cp874'
        | 'cp932'
        | 'cp949'
        | 'cp950'
        | 'gb18030'
        | 'cp1250'
        | 'cp1254'
        | 'cp1257'
        | 'cp1258'
        | 'cp850'
        | 'mac_roman';
      /** @description A zero-based column index, or -1 for none */
      external_reference_column?: number;
      /** @description The first row of data */
      first_row?: number;
      /** @description A zero-based column index, or -1 for none */
      last_name_column?: number;
      /** @description A zero-based column index, or -1 for none */
      passenger_name_column?: number;
      /** @description A zero-based column index, or -1 for none */
      passenger_phone_column?: number;
      /** @description A zero-based column index, or -1 for none */
      seat_column?: number;
      /** @description A GTFS trip id or sheet name */
      source_id?: string;
      /** @description A zero-based column index, or -1 for none */
      status_column?: number;
      /** @description A zero-based column index, or -1 for none */
      ticket_count_column?: number;
    };
    BookingImportPreview: {
      available_columns: components['schemas']['ImportColumn'][];
      available_encodings: string[];
      available_sources: components['schemas']['ImportSource'][];
      columns: {
        [key: string]: number | null;
      };
      digest: string;
      encoding: string | null;
      first_row: number | null;
      /** @enum {string} */
      format: 'csv' | 'xlsx' | 'gtfs';
      leading_rows: components['schemas']['ImportTableRow'][];
      missing_columns: string[];
      rows: components['schemas']['BookingImportRow'][];
      source_count: number;
      source_id: string | null;
    };
    BookingImportPreviewForm: {
      /** @description A zero-based column index, or -1 for none */
      alight_stop_column?: number;
      /** @description A zero-based column index, or -1 for none */
      board_stop_column?: number;
      /** @enum {string} */
      encoding?:
        | 'utf_8'
        | 'utf_16'
        | 'utf_16_le'
        | 'utf_16_be'
        | 'utf_32'
        | 'cp1252'
        | 'cp1251'
        | 'cp1253'
        | 'cp1255'
        | 'cp1256'
        | 'cp874'
        | 'cp932'
        | 'cp949'
        | 'cp950'
        | 'gb18030'
        | 'cp1250'
        | 'cp1254'
        | 'cp1257'
        | 'cp1258'
        | 'cp850'
        | 'mac_roman';
      /** @description A zero-based column index, or -1 for none */
      external_reference_column?: number;
      /** @description The first row of data */
      first_row?: number;
      /** @description A zero-based column index, or -1 for none */
      last_name_column?: number;
      /** @description A zero-based column index, or -1 for none */
      passenger_name_column?: number;
      /** @description A zero-based column index, or -1 for none */
      passenger_phone_column?: number;
      /** @description A zero-based column index, or -1 for none */
      seat_column?: number;
      /** @description A GTFS trip id or sheet name */
      source_id?: string;
      /** @description A zero-based column index, or -1 for none */
      status_column?: number;
      /** @description A zero-based column index, or -1 for none */
      ticket_count_column?: number;
    };
    BookingImportResult: {
      rows: components['schemas']['BookingImportRow'][];
    };
    BookingImportRow: {
      /** @enum {string} */
      action: 'create' | 'update' | 'cancel' | 'unchanged' | 'refuse';
      alight_stop: string | null;
      board_stop: string | null;
      changes: components['schemas']['BookingFieldChange'][];
      error: (Record<string, never> | null) | components['schemas']['ImportRowError'];
      external_reference: string;
      passenger_name: string | null;
      row: number;
      seat: number | null;
      ticket_count: number | null;
    };
    BookingPage: {
      items: components['schemas']['BookingDetail'][];
      next_cursor: string | null;
    };
    BookingTrip: {
      /** Format: uuid */
      company_id: string;
      /** Format: date-time */
      depart_at: string;
      /** Format: uuid */
      id: string;
      route_name: string;
      /** @enum {string} */
      status: 'scheduled' | 'departed' | 'in_progress' | 'arrived' | 'cancelled';
    };
    BookingUpdate: {
      /** Format: uuid */
      alight_stop_id?: string;
      /** Format: uuid */
      board_stop_id?: string;
      external_reference?: string | null;
      passenger_name?: string;
      passenger_phone?: string | null;
      seat?: number;
      /** @enum {string} */
      state?: 'cancelled';
      ticket_count?: number;
    };
    Bus: {
      /** Format: uuid */
      company_id: string;
      /** Format: uuid */
      id: string;
      model: string;
      plate: string;
      seats: number;
    };
    BusCreate: {
      /**
       * Format: uuid
       * @default null
       */
      company_id: string | null;
      /**
       * Format: uuid
       * @default null
       */
      id: string | null;
      model: string;
      plate: string;
      seats: number;
    };
    BusPage: {
      items: components['schemas']['Bus'][];
      next_cursor: string | null;
    };
    BusUpdate: {
      model?: string;
      plate?: string;
      seats?: number;
    };
    Company: {
      code: string;
      /** Format: date-time */
      created_at: string;
      /** Format: uuid */
      id: string;
      name: string;
    };
    CompanyCreate: {
      code: string;
      /**
       * Format: uuid
       * @default null
       */
      id: string | null;
      name: string;
    };
    CompanyPage: {
      items: components['schemas']['Company'][];
      next_cursor: string | null;
    };
    CompanySummary: {
      code: string;
      /** Format: uuid */
      id: string;
      name: string;
    };
    Conversation: {
      account: (Record<string, never> | null) | components['schemas']['ConversationAccount'];
      /** Format: uuid */
      company_id: string | null;
      company_name: string | null;
      id: string;
      /** @enum {string} */
      kind: 'trip' | 'support';
      last_message: (Record<string, never> | null) | components['schemas']['Message'];
      trip: (Record<string, never> | null) | components['schemas']['ConversationTrip'];
      unread_count: number;
    };
    ConversationAccount: {
      /** Format: uuid */
      id: string;
      name: string;
      /** @enum {string} */
      role: 'captain' | 'operator' | 'agent';
    };
    ConversationPage: {
      items: components['schemas']['Conversation'][];
      next_cursor: string | null;
      unread_count: number;
    };
    ConversationTrip: {
      captain_name: string | null;
      /** Format: date-time */
      depart_at: string;
      /** Format: uuid */
      id: string;
      route_name: string;
      /** @enum {string} */
      status: 'scheduled' | 'departed' | 'in_progress' | 'arrived' | 'cancelled';
    };
    Correction: {
      booking: (Record<string, never> | null) | components['schemas']['Booking'];
      trip_revision: number;
    };
    CreatedApiKey: {
      /** Format: uuid */
      id: string;
      /** @description The secret. No other response holds it. */
      key: string;
      name: string;
    };
    CreatedNote: {
      /** Format: date-time */
      at: string;
      /** Format: uuid */
      author_id: string;
      author_name: string;
      /** @enum {string} */
      category: 'delay' | 'incident' | 'mechanical' | 'passenger' | 'other';
      /** Format: uuid */
      id: string;
      text: string;
      /** Format: uuid */
      trip_id: string;
      trip_revision: number;
    };
    Credentials: {
      /** Format: email */
      email: string;
      password: string;
    };
    Dashboard: {
      attention_count: number;
      attention_trips: components['schemas']['Trip'][];
      has_buses: boolean;
      has_routes: boolean;
      has_trips: boolean;
      running_count: number;
      trip_count: number;
    };
    Error: {
      code: string;
      details?: {
        [key: string]: unknown;
      };
      errors?: {
        [key: string]: string[];
      };
      message: string;
    };
    Health: {
      /** @enum {string} */
      database: 'ok' | 'unavailable';
      /** @enum {string} */
      redis: 'ok' | 'unavailable' | 'not_configured';
      /** @enum {string} */
      status: 'ok' | 'degraded' | 'unavailable';
    };
    ImportColumn: {
      header: string | null;
      index: number;
      samples: string[];
    };
    ImportRowError: {
      code: string;
      details: {
        [key: string]: unknown;
      } | null;
    };
    ImportSource: {
      departure_time: string | null;
      destination: string | null;
      id: string;
      name: string;
      row_count: number;
    };
    ImportTableRow: {
      cells: string[];
      number: number;
    };
    ImportedStop: {
      lat: number | null;
      lon: number | null;
      name: string;
      offset_min: number | null;
      row: number;
    };
    ImportedStopError: {
      code: string;
      details: {
        [key: string]: unknown;
      } | null;
      row: number;
    };
    InstructionCreate: {
      /**
       * Format: uuid
       * @default null
       */
      captain_id: string | null;
      /**
       * Format: uuid
       * @default null
       */
      id: string | null;
      text: string;
      /**
       * Format: uuid
       * @default null
       */
      trip_id: string | null;
    };
    Manifest: {
      bookings: components['schemas']['Booking'][];
      trip: components['schemas']['TripDetail'];
    };
    MarketplaceBooking: {
      /** Format: uuid */
      alight_stop_id: string;
      /** Format: uuid */
      board_stop_id: string;
      booking_code: string;
      external_reference: string | null;
      /** Format: uuid */
      id: string;
      passenger_name: string;
      passenger_phone: string | null;
      readonly qr_payload: string;
      seat: number;
      /** @enum {string} */
      state: 'unchecked' | 'boarded' | 'no_show' | 'cancelled';
      ticket_count: number;
      /** Format: uuid */
      trip_id: string;
      /** Format: date-time */
      validated_at: string | null;
    };
    MarketplaceBookingPut: {
      /** Format: uuid */
      alight_stop_id?: string;
      /** Format: uuid */
      board_stop_id?: string;
      passenger_name?: string;
      passenger_phone?: string | null;
      seat?: number;
      /**
       * @default confirmed
       * @enum {string}
       */
      status: 'confirmed' | 'cancelled';
      ticket_count?: number;
      /** Format: uuid */
      trip_id?: string;
    };
    MarketplaceTrip: {
      /** Format: date-time */
      arrive_at: string;
      bus_model: string;
      /** Format: date-time */
      depart_at: string;
      free_seats: number[];
      /** Format: uuid */
      id: string;
      remaining_capacity: number;
      route_name: string;
      seat_count: number;
      /** @enum {string} */
      status: 'scheduled' | 'departed' | 'in_progress' | 'arrived' | 'cancelled';
      stops: components['schemas']['Stop'][];
    };
    MarketplaceTripPage: {
      items: components['schemas']['MarketplaceTrip'][];
      next_cursor: string | null;
    };
    Message: {
      /** Format: date-time */
      at: string;
      /** Format: uuid */
      author_id: string;
      author_name: string;
      conversation_id: string;
      /** Format: uuid */
      id: string;
      photo_url: string | null;
      sequence: number;
      text: string | null;
    };
    MessageCreate: {
      /**
       * Format: date-time
       * @default null
       */
      at: string | null;
      /**
       * Format: uuid
       * @default null
       */
      id: string | null;
      /** @default null */
      photo_url: string | null;
      /** @default null */
      text: string | null;
    };
    MessagePage: {
      items: components['schemas']['Message'][];
      next_cursor: string | null;
    };
    Note: {
      /** Format: date-time */
      at: string;
      /** Format: uuid */
      author_id: string;
      author_name: string;
      /** @enum {string} */
      category: 'delay' | 'incident' | 'mechanical' | 'passenger' | 'other';
      /** Format: uuid */
      id: string;
      text: string;
      /** Format: uuid */
      trip_id: string;
    };
    NoteCreate: {
      /**
       * Format: date-time
       * @default null
       */
      at: string | null;
      /** @enum {string} */
      category: 'delay' | 'incident' | 'mechanical' | 'passenger' | 'other';
      /**
       * Format: uuid
       * @default null
       */
      id: string | null;
      text: string;
    };
    Notice: {
      /** Format: date-time */
      at: string;
      data: {
        [key: string]: unknown;
      };
      /** Format: uuid */
      id: string;
      /** @enum {string} */
      kind:
        | 'assignment'
        | 'schedule_change'
        | 'cancellation'
        | 'instruction'
        | 'note'
        | 'status_change'
        | 'conflict';
      /** Format: date-time */
      read_at: string | null;
      recipient_name: string;
      /** Format: uuid */
      trip_id: string | null;
    };
    NoticePage: {
      items: components['schemas']['Notice'][];
      next_cursor: string | null;
    };
    Notification: {
      /** Format: uuid */
      account_id: string;
      /** Format: date-time */
      at: string;
      body: string;
      data: {
        [key: string]: unknown;
      };
      /** Format: uuid */
      id: string;
      /** @enum {string} */
      kind:
        | 'assignment'
        | 'schedule_change'
        | 'cancellation'
        | 'instruction'
        | 'note'
        | 'status_change'
        | 'conflict';
      read: boolean;
      title: string;
      trip: (Record<string, never> | null) | components['schemas']['NotificationTrip'];
      /** Format: uuid */
      trip_id: string | null;
    };
    NotificationPage: {
      items: components['schemas']['Notification'][];
      next_cursor: string | null;
      unread_count: number;
    };
    NotificationSelection: {
      /**
       * @default null
       * @enum {boolean|null}
       */
      all: true | null;
      /** @default null */
      ids: string[] | null;
      /**
       * Format: uuid
       * @default null
       */
      trip_id: string | null;
    };
    NotificationTrip: {
      /** Format: date-time */
      depart_at: string;
      route_name: string;
    };
    PaginationMetadata: {
      /** @description First available page number. */
      first_page?: number;
      /** @description Last available page number. */
      last_page?: number;
      /** @description Next page number. */
      next_page?: number;
      /** @description Current page number. */
      page?: number;
      /** @description Previous page number. */
      previous_page?: number;
      /** @description Total number of items. */
      total?: number;
      /** @description Total number of pages. */
      total_pages?: number;
    };
    PasswordChange: {
      current_password: string;
      new_password: string;
    };
    PasswordResetConfirmation: {
      code: string;
      /** Format: email */
      email: string;
      password: string;
    };
    PasswordResetRequest: {
      /** Format: email */
      email: string;
    };
    ProfileDeletion: {
      password: string;
    };
    ProfileUpdate: {
      push_token?: string | null;
      time_zone?: string;
    };
    ReadMarker: {
      sequence: number;
    };
    RefreshToken: {
      refresh_token: string;
    };
    Registration: {
      company_code: string;
      /** Format: email */
      email: string;
      name: string;
      password: string;
      /** @enum {string} */
      role: 'captain' | 'operator';
    };
    Route: {
      /** Format: uuid */
      company_id: string;
      /** Format: uuid */
      id: string;
      name: string;
      stops: components['schemas']['Stop'][];
    };
    RouteCreate: {
      /**
       * Format: uuid
       * @default null
       */
      company_id: string | null;
      /**
       * Format: uuid
       * @default null
       */
      id: string | null;
      name: string;
      stops: components['schemas']['StopInput'][];
    };
    RoutePage: {
      items: components['schemas']['Route'][];
      next_cursor: string | null;
    };
    RouteUpdate: {
      name?: string;
      stops?: components['schemas']['StopInput'][];
    };
    Session: {
      access_token: string;
      account: components['schemas']['Account'];
      refresh_token: string;
    };
    Stop: {
      /** Format: uuid */
      id: string;
      lat: number | null;
      lon: number | null;
      name: string;
      offset_min: number;
      seq: number;
    };
    StopImportForm: {
      /** @description A zero-based column index, or -1 for none */
      departure_time_column?: number;
      /** @enum {string} */
      encoding?:
        | 'utf_8'
        | 'utf_16'
        | 'utf_16_le'
        | 'utf_16_be'
        | 'utf_32'
        | 'cp1252'
        | 'cp1251'
        | 'cp1253'
        | 'cp1255'
        | 'cp1256'
        | 'cp874'
        | 'cp932'
        | 'cp949'
        | 'cp950'
        | 'gb18030'
        | 'cp1250'
        | 'cp1254'
        | 'cp1257'
        | 'cp1258'
        | 'cp850'
        | 'mac_roman';
      /** @description The first row of data */
      first_row?: number;
      /** @description A zero-based column index, or -1 for none */
      lat_column?: number;
      /** @description A zero-based column index, or -1 for none */
      lon_column?: number;
      /** @description A zero-based column index, or -1 for none */
      name_column?: number;
      /** @description A zero-based column index, or -1 for none */
      sequence_column?: number;
      /** @description A GTFS trip id or sheet name */
      source_id?: string;
      /** @description Narrows the listed GTFS trips */
      source_search?: string;
      /** @description A zero-based column index, or -1 for none */
      time_column?: number;
      /** @enum {string} */
      time_format?: 'clock' | 'minutes';
    };
    StopImportPreview: {
      available_columns: components['schemas']['ImportColumn'][];
      available_encodings: string[];
      available_sources: components['schemas']['ImportSource'][];
      columns: {
        [key: string]: number | null;
      };
      encoding: string | null;
      errors: components['schemas']['ImportedStopError'][];
      first_row: number | null;
      /** @enum {string} */
      format: 'csv' | 'xlsx' | 'gtfs';
      leading_rows: components['schemas']['ImportTableRow'][];
      missing_columns: string[];
      source_count: number;
      source_id: string | null;
      stops: components['schemas']['ImportedStop'][];
      time_format: string | null;
    };
    StopInput: {
      /**
       * Format: uuid
       * @description The current stop that this one keeps
       * @default null
       */
      id: string | null;
      /** @default null */
      lat: number | null;
      /** @default null */
      lon: number | null;
      name: string;
      offset_min: number;
    };
    Trip: {
      /** Format: date-time */
      arrive_at: string;
      attention: (
        | 'no_captain'
        | 'captain_suspended'
        | 'late_departure'
        | 'recent_note'
        | 'unseen_notice'
        | 'scan_conflict'
      )[];
      booked_count: number;
      bus: components['schemas']['TripBus'];
      /** Format: uuid */
      bus_id: string;
      cancel_reason: string | null;
      /** Format: uuid */
      captain_id: string | null;
      captain_name: string | null;
      /** Format: uuid */
      company_id: string;
      /** Format: date-time */
      depart_at: string;
      /** Format: uuid */
      id: string;
      latest_note: (Record<string, never> | null) | components['schemas']['Note'];
      remaining_capacity: number;
      revision: number;
      /** Format: uuid */
      route_id: string;
      route_name: string;
      /** @enum {string} */
      status: 'scheduled' | 'departed' | 'in_progress' | 'arrived' | 'cancelled';
      /** Format: date-time */
      status_changed_at: string;
      stop_count: number;
      validated_count: number;
      version: number;
    };
    TripBatch: {
      created_count: number;
      items: components['schemas']['TripOccurrence'][];
    };
    TripBatchCreate: {
      /** @default false */
      accept_overlap: boolean;
      /** Format: date-time */
      arrive_at: string;
      /** Format: uuid */
      bus_id: string;
      /**
       * Format: uuid
       * @default null
       */
      captain_id: string | null;
      /**
       * Format: uuid
       * @default null
       */
      company_id: string | null;
      /** Format: date-time */
      depart_at: string;
      /** @default false */
      dry_run: boolean;
      /**
       * Format: uuid
       * @default null
       */
      id: string | null;
      /** Format: uuid */
      route_id: string;
      time_zone: string;
      /** Format: date */
      until: string;
      /** @description 1 = Monday */
      weekdays: number[];
    };
    TripBus: {
      /** Format: uuid */
      id: string;
      model: string;
      plate: string;
      seats: number;
    };
    TripCreate: {
      /** @default false */
      accept_overlap: boolean;
      /** Format: date-time */
      arrive_at: string;
      /** Format: uuid */
      bus_id: string;
      /**
       * Format: uuid
       * @default null
       */
      captain_id: string | null;
      /**
       * Format: uuid
       * @default null
       */
      company_id: string | null;
      /** Format: date-time */
      depart_at: string;
      /**
       * Format: uuid
       * @default null
       */
      id: string | null;
      /** Format: uuid */
      route_id: string;
    };
    TripDetail: {
      /** Format: date-time */
      arrive_at: string;
      attention: (
        | 'no_captain'
        | 'captain_suspended'
        | 'late_departure'
        | 'recent_note'
        | 'unseen_notice'
        | 'scan_conflict'
      )[];
      booked_count: number;
      bus: components['schemas']['TripBus'];
      /** Format: uuid */
      bus_id: string;
      cancel_reason: string | null;
      /** Format: uuid */
      captain_id: string | null;
      captain_name: string | null;
      /** Format: uuid */
      company_id: string;
      /** Format: date-time */
      depart_at: string;
      /** Format: uuid */
      id: string;
      latest_note: (Record<string, never> | null) | components['schemas']['Note'];
      notes: components['schemas']['Note'][];
      remaining_capacity: number;
      revision: number;
      /** Format: uuid */
      route_id: string;
      route_name: string;
      /** @enum {string} */
      status: 'scheduled' | 'departed' | 'in_progress' | 'arrived' | 'cancelled';
      /** Format: date-time */
      status_changed_at: string;
      stop_count: number;
      stops: components['schemas']['Stop'][];
      validated_count: number;
      version: number;
    };
    TripOccurrence: {
      /** Format: date-time */
      arrive_at: string;
      /** Format: date-time */
      depart_at: string;
      overlaps: components['schemas']['TripOverlap'][];
    };
    TripOverlap: {
      /** Format: date-time */
      arrive_at: string;
      /** Format: date-time */
      depart_at: string;
      /** @enum {string} */
      resource: 'bus' | 'captain';
      route_name: string;
      /** Format: uuid */
      trip_id: string | null;
    };
    TripPage: {
      items: components['schemas']['Trip'][];
      next_cursor: string | null;
    };
    TripUpdate: {
      accept_overlap?: boolean;
      /** Format: uuid */
      action_id?: string;
      /** Format: date-time */
      arrive_at?: string;
      /** Format: date-time */
      at?: string;
      /** Format: uuid */
      bus_id?: string;
      cancel_reason?: string;
      /** Format: uuid */
      captain_id?: string | null;
      /** Format: date-time */
      depart_at?: string;
      /** Format: uuid */
      route_id?: string;
      /** @enum {string} */
      status?: 'scheduled' | 'departed' | 'in_progress' | 'arrived' | 'cancelled';
      version: number;
    };
    UnreadCount: {
      unread_count: number;
    };
    Upload: {
      /** Format: uuid */
      id: string;
      url: string;
    };
    UploadFile: {
      /** Format: binary */
      file: string;
    };
    ValidatedBooking: {
      booking_code: string;
      /** Format: uuid */
      id: string;
      passenger_name: string;
      seat: number;
    };
    Validation: {
      /** Format: date-time */
      at: string;
      booking: (Record<string, never> | null) | components['schemas']['ValidatedBooking'];
      by_name: string;
      /** @enum {string|null} */
      conflict_reason:
        | 'boarded_but_rejected'
        | 'rejected_but_valid'
        | 'scanned_after_reassignment'
        | 'scanned_after_cancellation'
        | 'moved_after_cancellation'
        | null;
      /** @enum {string|null} */
      device_result: 'valid' | 'already_used' | 'wrong_trip' | 'cancelled' | 'unknown' | null;
      /** Format: uuid */
      id: string;
      is_offline: boolean;
      /** @enum {string} */
      result: 'valid' | 'already_used' | 'wrong_trip' | 'cancelled' | 'unknown';
      scanned_value: string;
      /** Format: date-time */
      undone_at: string | null;
      undone_by_name: string | null;
    };
    ValidationBatch: {
      items: components['schemas']['ValidationBatchItem'][];
    };
    ValidationBatchCreate: {
      items: components['schemas']['ValidationCreate'][];
    };
    ValidationBatchItem: {
      error: (Record<string, never> | null) | components['schemas']['Error'];
      /** Format: uuid */
      id: string;
      outcome: (Record<string, never> | null) | components['schemas']['ValidationOutcome'];
    };
    ValidationCreate: {
      /**
       * Format: date-time
       * @description By the corrected device clock
       */
      at?: string | null;
      /**
       * Format: date-time
       * @description By the uncorrected clock
       */
      device_at?: string | null;
      /**
       * @description The result that the device showed; read only with is_offline
       * @enum {string|null}
       */
      device_result?: 'valid' | 'already_used' | 'wrong_trip' | 'cancelled' | 'unknown' | null;
      /** Format: uuid */
      id: string;
      is_offline?: boolean;
      scanned_value: string;
    };
    ValidationOutcome: {
      booking: (Record<string, never> | null) | components['schemas']['Booking'];
      /** Format: date-time */
      booking_trip_depart_at: string | null;
      /** @enum {string|null} */
      conflict_reason:
        | 'boarded_but_rejected'
        | 'rejected_but_valid'
        | 'scanned_after_reassignment'
        | 'scanned_after_cancellation'
        | 'moved_after_cancellation'
        | null;
      /** Format: date-time */
      first_scanned_at: string | null;
      /** Format: uuid */
      id: string;
      is_undone: boolean;
      /** @enum {string} */
      result: 'valid' | 'already_used' | 'wrong_trip' | 'cancelled' | 'unknown';
      trip_revision: number;
    };
    ValidationPage: {
      items: components['schemas']['Validation'][];
      next_cursor: string | null;
    };
  };
  responses: {
    /** @description Conflict */
    CONFLICT: {
      headers: {
        [name: string]: unknown;
      };
      content: {
        'application/json': components['schemas']['Error'];
      };
    };
    /** @description Default error response */
    DEFAULT_ERROR: {
      headers: {
        [name: string]: unknown;
      };
      content: {
        'application/json': components['schemas']['Error'];
      };
    };
    /** @description Forbidden */
    FORBIDDEN: {
      headers: {
        [name: string]: unknown;
      };
      content: {
        'application/json': components['schemas']['Error'];
      };
    };
    /** @description Not Found */
    NOT_FOUND: {
      headers: {
        [name: string]: unknown;
      };
      content: {
        'application/json': components['schemas']['Error'];
      };
    };
    /** @description Too Many Requests */
    TOO_MANY_REQUESTS: {
      headers: {
        [name: string]: unknown;
      };
      content: {
        'application/json': components['schemas']['Error'];
      };
    };
    /** @description Unauthorized */
    UNAUTHORIZED: {
      headers: {
        [name: string]: unknown;
      };
      content: {
        'application/json': components['schemas']['Error'];
      };
    };
    /** @description Unprocessable Entity */
    UNPROCESSABLE_ENTITY: {
      headers: {
        [name: string]: unknown;
      };
      content: {
        'application/json': components['schemas']['Error'];
      };
    };
  };
  parameters: never;
  requestBodies: never;
  headers: never;
  pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
  listAccounts: {
    parameters: {
      query?: {
        cursor?: string | null;
        limit?: number;
        search?: string | null;
        company_id?: string | null;
        role?: 'captain' | 'operator' | 'agent' | null;
        status?: 'pending' | 'approved' | 'rejected' | 'suspended' | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['AccountPage'];
        };
      };
      401: components['responses']['UNAUTHORIZED'];
      403: components['responses']['FORBIDDEN'];
      404: components['responses']['NOT_FOUND'];
      422: components['responses']['UNPROCESSABLE_ENTITY'];
      default: components['responses']['DEFAULT_ERROR'];
    };
  };
  getAccount: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        account_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Account'];
        };
      };
      401: components['responses']['UNAUTHORIZED'];
      403: components['responses']['FORBIDDEN'];
      404: components['responses']['NOT_FOUND'];
      default: components['responses']['DEFAULT_ERROR'];
    };
  };
  updateAccount: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        account_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['AccountUpdate'];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Account'];
        };
      };
      401: components['responses']['UNAUTHORIZED'];
      403: components['responses']['FORBIDDEN'];
      404: components['responses']['NOT_FOUND'];
      422: components['responses']['UNPROCESSABLE_ENTITY'];
      default: components['responses']['DEFAULT_ERROR'];
    };
  };
  listApiKeys: {
    parameters: {
      query?: {
        cursor?: string | null;
        limit?: number;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApiKeyPage'];
        };
      };
      401: components['responses']['UNAUTHORIZED'];
      403: components['responses']['FORBIDDEN'];
      404: components['responses']['NOT_FOUND'];
      422: components['responses']['UNPROCESSABLE_ENTITY'];
      default: components['responses']['DEFAULT_ERROR'];
    };
  };
  createApiKey: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ApiKeyCreate'];
      };
    };
    responses: {
      /** @description Created */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['CreatedApiKey'];
        };
      };
      401: components['responses']['UNAUTHORIZED'];
      403: components['responses']['FORBIDDEN'];
      404: components['responses']['NOT_FOUND'];
      422: components['responses']['UNPROCESSABLE_ENTITY'];
      default: components['responses']['DEFAULT_ERROR'];
    };
  };
  revokeApiKey: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        api_key_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description No Content */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      401: components['responses']['UNAUTHORIZED'];
      403: components['responses']['FORBIDDEN'];
      404: components['responses']['NOT_FOUND'];
      default: components['responses']['DEFAULT_ERROR'];
    };
  };
  exchangeApprovalToken: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ApprovalToken'];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Session'];
        };
      };
      401: components['responses']['UNAUTHORIZED'];
      403: components['responses']['FORBIDDEN'];
      422: components['responses']['UNPROCESSABLE_ENTITY'];
      default: components['responses']['DEFAULT_ERROR'];
    };
  };
  login: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['Credentials'];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Session'];
        };
      };
      401: components['responses']['UNAUTHORIZED'];
      403: components['responses']['FORBIDDEN'];
      422: components['responses']['UNPROCESSABLE_ENTITY'];
      429: components['responses']['TOO_MANY_REQUESTS'];
      default: components['responses']['DEFAULT_ERROR'];
    };
  };
  logout: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['RefreshToken'];
      };
    };
    responses: {
      /** @description No Content */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      422: components['responses']['UNPROCESSABLE_ENTITY'];
      default: components['responses']['DEFAULT_ERROR'];
    };
  };
  requestPasswordReset: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['PasswordResetRequest'];
      };
    };
    responses: {
      /** @description No Content */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      422: components['responses']['UNPROCESSABLE_ENTITY'];
      429: components['responses']['TOO_MANY_REQUESTS'];
      default: components['responses']['DEFAULT_ERROR'];
    };
  };
  confirmPasswordReset: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['PasswordResetConfirmation'];
      };
    };
    responses: {
      /** @description No Content */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      422: components['responses']['UNPROCESSABLE_ENTITY'];
      429: components['responses']['TOO_MANY_REQUESTS'];
      default: components['responses']['DEFAULT_ERROR'];
    };
  };
  refreshSession: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['RefreshToken'];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Session'];
        };
      };
      401: components['responses']['UNAUTHORIZED'];
      422: components['responses']['UNPROCESSABLE_ENTITY'];
      default: components['responses']['DEFAULT_ERROR'];
    };
  };
  register: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['Registration'];
      };
    };
    responses: {
      /** @description Created */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ApprovalRequest'];
        };
      };
      422: components['responses']['UNPROCESSABLE_ENTITY'];
      429: components['responses']['TOO_MANY_REQUESTS'];
      default: components['responses']['DEFAULT_ERROR'];
    };
  };
  listBookings: {
    parameters: {
      query?: {
        cursor?: string | null;
        limit?: number;
        search?: string | null;
        company_id?: string | null;
        trip_id?: string | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['BookingPage'];
        };
      };
      401: components['responses']['UNAUTHORIZED'];
      403: components['responses']['FORBIDDEN'];
      404: components['responses']['NOT_FOUND'];
      422: components['responses']['UNPROCESSABLE_ENTITY'];
      default: components['responses']['DEFAULT_ERROR'];
    };
  };
  createBooking: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['BookingCreate'];
      };
    };
    responses: {
      /** @description Created */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['BookingDetail'];
        };
      };
      401: components['responses']['UNAUTHORIZED'];
      403: components['responses']['FORBIDDEN'];
      404: components['responses']['NOT_FOUND'];
      422: components['responses']['UNPROCESSABLE_ENTITY'];
      default: components['responses']['DEFAULT_ERROR'];
    };
  };
  getBooking: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        booking_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['BookingDetail'];
        };
      };
      401: components['responses']['UNAUTHORIZED'];
      403: components['responses']['FORBIDDEN'];
      404: components['responses']['NOT_FOUND'];
      default: components['responses']['DEFAULT_ERROR'];
    };
  };
  updateBooking: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        booking_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['BookingUpdate'];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['BookingDetail'];
        };
      };
      401: components['responses']['UNAUTHORIZED'];
      403: components['responses']['FORBIDDEN'];
      404: components['responses']['NOT_FOUND'];
      422: components['responses']['UNPROCESSABLE_ENTITY'];
      default: components['responses']['DEFAULT_ERROR'];
    };
  };
  markNoShow: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        booking_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['Action'];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Correction'];
        };
      };
      401: components['responses']['UNAUTHORIZED'];
      403: components['responses']['FORBIDDEN'];
      404: components['responses']['NOT_FOUND'];
      422: components['responses']['UNPROCESSABLE_ENTITY'];
      default: components['responses']['DEFAULT_ERROR'];
    };
  };
  listBuses: {
    parameters: {
      query?: {
        cursor?: string | null;
        limit?: number;
        search?: string | null;
        company_id?: string | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['BusPage'];
        };
      };
      401: components['responses']['UNAUTHORIZED'];
      403: components['responses']['FORBIDDEN'];
      404: components['responses']['NOT_FOUND'];
      422: components['responses']['UNPROCESSABLE_ENTITY'];
      default: components['responses']['DEFAULT_ERROR'];
    };
  };
  createBus: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['BusCreate'];
      };
    };
    responses: {
      /** @description Created */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Bus'];
        };
      };
      401: components['responses']['UNAUTHORIZED'];
      403: components['responses']['FORBIDDEN'];
      404: components['responses']['NOT_FOUND'];
      422: components['responses']['UNPROCESSABLE_ENTITY'];
      default: components['responses']['DEFAULT_ERROR'];
    };
  };
  getBus: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        bus_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Bus'];
        };
      };
      401: components['responses']['UNAUTHORIZED'];
      403: components['responses']['FORBIDDEN'];
      404: components['responses']['NOT_FOUND'];
      default: components['responses']['DEFAULT_ERROR'];
    };
  };
  deleteBus: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        bus_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description No Content */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      401: components['responses']['UNAUTHORIZED'];
      403: components['responses']['FORBIDDEN'];
      404: components['responses']['NOT_FOUND'];
      default: components['responses']['DEFAULT_ERROR'];
    };
  };
  updateBus: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        bus_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['BusUpdate'];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Bus'];
        };
      };
      401: components['responses']['UNAUTHORIZED'];
      403: components['responses']['FORBIDDEN'];
      404: components['responses']['NOT_FOUND'];
      422: components['responses']['UNPROCESSABLE_ENTITY'];
      default: components['responses']['DEFAULT_ERROR'];
    };
  };
  listCompanies: {
    parameters: {
      query?: {
        cursor?: string | null;
        limit?: number;
        search?: string | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['CompanyPage'];
        };
      };
      401: components['responses']['UNAUTHORIZED'];
      403: components['responses']['FORBIDDEN'];
      404: components['responses']['NOT_FOUND'];
      422: components['responses']['UNPROCESSABLE_ENTITY'];
      default: components['responses']['DEFAULT_ERROR'];
    };
  };
  createCompany: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['CompanyCreate'];
      };
    };
    responses: {
      /** @description Created */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Company'];
        };
      };
      401: components['responses']['UNAUTHORIZED'];
      403: components['responses']['FORBIDDEN'];
      404: components['responses']['NOT_FOUND'];
      422: components['responses']['UNPROCESSABLE_ENTITY'];
      default: components['responses']['DEFAULT_ERROR'];
    };
  };
  listConversations: {
    parameters: {
      query?: {
        cursor?: string | null;
        limit?: number;
        kind?: 'trip' | 'support' | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ConversationPage'];
        };
      };
      401: components['responses']['UNAUTHORIZED'];
      403: components['responses']['FORBIDDEN'];
      404: components['responses']['NOT_FOUND'];
      422: components['responses']['UNPROCESSABLE_ENTITY'];
      default: components['responses']['DEFAULT_ERROR'];
    };
  };
  getConversation: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        conversation_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Conversation'];
        };
      };
      401: components['responses']['UNAUTHORIZED'];
      403: components['responses']['FORBIDDEN'];
      404: components['responses']['NOT_FOUND'];
      default: components['responses']['DEFAULT_ERROR'];
    };
  };
  listMessages: {
    parameters: {
      query?: {
        cursor?: string | null;
        limit?: number;
        after?: number | null;
      };
      header?: never;
      path: {
        conversation_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['MessagePage'];
        };
      };
      401: components['responses']['UNAUTHORIZED'];
      403: components['responses']['FORBIDDEN'];
      404: components['responses']['NOT_FOUND'];
      422: components['responses']['UNPROCESSABLE_ENTITY'];
      default: components['responses']['DEFAULT_ERROR'];
    };
  };
  createMessage: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        conversation_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['MessageCreate'];
      };
    };
    responses: {
      /** @description Created */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Message'];
        };
      };
      401: components['responses']['UNAUTHORIZED'];
      403: components['responses']['FORBIDDEN'];
      404: components['responses']['NOT_FOUND'];
      422: components['responses']['UNPROCESSABLE_ENTITY'];
      default: components['responses']['DEFAULT_ERROR'];
    };
  };
  markConversationRead: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        conversation_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ReadMarker'];
      };
    };
    responses: {
      /** @description No Content */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      401: components['responses']['UNAUTHORIZED'];
      403: components['responses']['FORBIDDEN'];
      404: components['responses']['NOT_FOUND'];
      422: components['responses']['UNPROCESSABLE_ENTITY'];
      default: components['responses']['DEFAULT_ERROR'];
    };
  };
  getDashboard: {
    parameters: {
      query: {
        from: string;
        to: string;
        company_id?: string | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Dashboard'];
        };
      };
      401: components['responses']['UNAUTHORIZED'];
      403: components['responses']['FORBIDDEN'];
      404: components['responses']['NOT_FOUND'];
      422: components['responses']['UNPROCESSABLE_ENTITY'];
      default: components['responses']['DEFAULT_ERROR'];
    };
  };
  getHealth: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Health'];
        };
      };
      /** @description Service Unavailable */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Health'];
        };
      };
      default: components['responses']['DEFAULT_ERROR'];
    };
  };
  createInstruction: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['InstructionCreate'];
      };
    };
    responses: {
      /** @description Created */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Notice'];
        };
      };
      401: components['responses']['UNAUTHORIZED'];
      403: components['responses']['FORBIDDEN'];
      404: components['responses']['NOT_FOUND'];
      422: components['responses']['UNPROCESSABLE_ENTITY'];
      default: components['responses']['DEFAULT_ERROR'];
    };
  };
  putMarketplaceBooking: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        external_reference: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['MarketplaceBookingPut'];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['MarketplaceBooking'];
        };
      };
      401: components['responses']['UNAUTHORIZED'];
      403: components['responses']['FORBIDDEN'];
      404: components['responses']['NOT_FOUND'];
      422: components['responses']['UNPROCESSABLE_ENTITY'];
      default: components['responses']['DEFAULT_ERROR'];
    };
  };
  listMarketplaceTrips: {
    parameters: {
      query?: {
        cursor?: string | null;
        limit?: number;
        from?: string | null;
        to?: string | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['MarketplaceTripPage'];
        };
      };
      401: components['responses']['UNAUTHORIZED'];
      403: components['responses']['FORBIDDEN'];
      404: components['responses']['NOT_FOUND'];
      422: components['responses']['UNPROCESSABLE_ENTITY'];
      default: components['responses']['DEFAULT_ERROR'];
    };
  };
  getMe: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Account'];
        };
      };
      401: components['responses']['UNAUTHORIZED'];
      403: components['responses']['FORBIDDEN'];
      404: components['responses']['NOT_FOUND'];
      default: components['responses']['DEFAULT_ERROR'];
    };
  };
  deleteMe: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ProfileDeletion'];
      };
    };
    responses: {
      /** @description No Content */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      401: components['responses']['UNAUTHORIZED'];
      403: components['responses']['FORBIDDEN'];
      404: components['responses']['NOT_FOUND'];
      422: components['responses']['UNPROCESSABLE_ENTITY'];
      429: components['responses']['TOO_MANY_REQUESTS'];
      default: components['responses']['DEFAULT_ERROR'];
    };
  };
  updateMe: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ProfileUpdate'];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Account'];
        };
      };
      401: components['responses']['UNAUTHORIZED'];
      403: components['responses']['FORBIDDEN'];
      404: components['responses']['NOT_FOUND'];
      422: components['responses']['UNPROCESSABLE_ENTITY'];
      default: components['responses']['DEFAULT_ERROR'];
    };
  };
  changePassword: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['PasswordChange'];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Session'];
        };
      };
      401: components['responses']['UNAUTHORIZED'];
      403: components['responses']['FORBIDDEN'];
      404: components['responses']['NOT_FOUND'];
      422: components['responses']['UNPROCESSABLE_ENTITY'];
      429: components['responses']['TOO_MANY_REQUESTS'];
      default: components['responses']['DEFAULT_ERROR'];
    };
  };
  listNotices: {
    parameters: {
      query?: {
        cursor?: string | null;
        limit?: number;
        trip_id?: string | null;
        captain_id?: string | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['NoticePage'];
        };
      };
      401: components['responses']['UNAUTHORIZED'];
      403: components['responses']['FORBIDDEN'];
      404: components['responses']['NOT_FOUND'];
      422: components['responses']['UNPROCESSABLE_ENTITY'];
      default: components['responses']['DEFAULT_ERROR'];
    };
  };
  listNotifications: {
    parameters: {
      query?: {
        cursor?: string | null;
        limit?: number;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['NotificationPage'];
        };
      };
      401: components['responses']['UNAUTHORIZED'];
      403: components['responses']['FORBIDDEN'];
      404: components['responses']['NOT_FOUND'];
      422: components['responses']['UNPROCESSABLE_ENTITY'];
      default: components['responses']['DEFAULT_ERROR'];
    };
  };
  markNotificationsRead: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['NotificationSelection'];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['UnreadCount'];
        };
      };
      401: components['responses']['UNAUTHORIZED'];
      403: components['responses']['FORBIDDEN'];
      404: components['responses']['NOT_FOUND'];
      422: components['responses']['UNPROCESSABLE_ENTITY'];
      default: components['responses']['DEFAULT_ERROR'];
    };
  };
  listRoutes: {
    parameters: {
      query?: {
        cursor?: string | null;
        limit?: number;
        search?: string | null;
        company_id?: string | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['RoutePage'];
        };
      };
      401: components['responses']['UNAUTHORIZED'];
      403: components['responses']['FORBIDDEN'];
      404: components['responses']['NOT_FOUND'];
      422: components['responses']['UNPROCESSABLE_ENTITY'];
      default: components['responses']['DEFAULT_ERROR'];
    };
  };
  createRoute: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['RouteCreate'];
      };
    };
    responses: {
      /** @description Created */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Route'];
        };
      };
      401: components['responses']['UNAUTHORIZED'];
      403: components['responses']['FORBIDDEN'];
      404: components['responses']['NOT_FOUND'];
      422: components['responses']['UNPROCESSABLE_ENTITY'];
      default: components['responses']['DEFAULT_ERROR'];
    };
  };
  previewStopImport: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'multipart/form-data': {
          /** @description A zero-based column index, or -1 for none */
          departure_time_column?: number;
          /** @enum {string} */
          encoding?:
            | 'utf_8'
            | 'utf_16'
            | 'utf_16_le'
            | 'utf_16_be'
            | 'utf_32'
            | 'cp1252'
            | 'cp1251'
            | 'cp1253'
            | 'cp1255'
            | 'cp1256'
            | 'cp874'
            | 'cp932'
            | 'cp949'
            | 'cp950'
            | 'gb18030'
            | 'cp1250'
            | 'cp1254'
            | 'cp1257'
            | 'cp1258'
            | 'cp850'
            | 'mac_roman';
          /** Format: binary */
          file: string;
          /** @description The first row of data */
          first_row?: number;
          /** @description A zero-based column index, or -1 for none */
          lat_column?: number;
          /** @description A zero-based column index, or -1 for none */
          lon_column?: number;
          /** @description A zero-based column index, or -1 for none */
          name_column?: number;
          /** @description A zero-based column index, or -1 for none */
          sequence_column?: number;
          /** @description A GTFS trip id or sheet name */
          source_id?: string;
          /** @description Narrows the listed GTFS trips */
          source_search?: string;
          /** @description A zero-based column index, or -1 for none */
          time_column?: number;
          /** @enum {string} */
          time_format?: 'clock' | 'minutes';
        };
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['StopImportPreview'];
        };
      };
      401: components['responses']['UNAUTHORIZED'];
      403: components['responses']['FORBIDDEN'];
      404: components['responses']['NOT_FOUND'];
      422: components['responses']['UNPROCESSABLE_ENTITY'];
      default: components['responses']['DEFAULT_ERROR'];
    };
  };
  getRoute: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        route_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Route'];
        };
      };
      401: components['responses']['UNAUTHORIZED'];
      403: components['responses']['FORBIDDEN'];
      404: components['responses']['NOT_FOUND'];
      default: components['responses']['DEFAULT_ERROR'];
    };
  };
  deleteRoute: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        route_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description No Content */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      401: components['responses']['UNAUTHORIZED'];
      403: components['responses']['FORBIDDEN'];
      404: components['responses']['NOT_FOUND'];
      default: components['responses']['DEFAULT_ERROR'];
    };
  };
  updateRoute: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        route_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['RouteUpdate'];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Route'];
        };
      };
      401: components['responses']['UNAUTHORIZED'];
      403: components['responses']['FORBIDDEN'];
      404: components['responses']['NOT_FOUND'];
      422: components['responses']['UNPROCESSABLE_ENTITY'];
      default: components['responses']['DEFAULT_ERROR'];
    };
  };
  listTrips: {
    parameters: {
      query?: {
        cursor?: string | null;
        limit?: number;
        search?: string | null;
        company_id?: string | null;
        from?: string | null;
        to?: string | null;
        include_open?: boolean;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['TripPage'];
        };
      };
      401: components['responses']['UNAUTHORIZED'];
      403: components['responses']['FORBIDDEN'];
      404: components['responses']['NOT_FOUND'];
      422: components['responses']['UNPROCESSABLE_ENTITY'];
      default: components['responses']['DEFAULT_ERROR'];
    };
  };
  createTrip: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['TripCreate'];
      };
    };
    responses: {
      /** @description Created */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['TripDetail'];
        };
      };
      401: components['responses']['UNAUTHORIZED'];
      403: components['responses']['FORBIDDEN'];
      404: components['responses']['NOT_FOUND'];
      422: components['responses']['UNPROCESSABLE_ENTITY'];
      default: components['responses']['DEFAULT_ERROR'];
    };
  };
  createTripBatch: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['TripBatchCreate'];
      };
    };
    responses: {
      /** @description Created */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['TripBatch'];
        };
      };
      401: components['responses']['UNAUTHORIZED'];
      403: components['responses']['FORBIDDEN'];
      404: components['responses']['NOT_FOUND'];
      422: components['responses']['UNPROCESSABLE_ENTITY'];
      default: components['responses']['DEFAULT_ERROR'];
    };
  };
  getTrip: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        trip_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['TripDetail'];
        };
      };
      401: components['responses']['UNAUTHORIZED'];
      403: components['responses']['FORBIDDEN'];
      404: components['responses']['NOT_FOUND'];
      default: components['responses']['DEFAULT_ERROR'];
    };
  };
  deleteTrip: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        trip_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description No Content */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      401: components['responses']['UNAUTHORIZED'];
      403: components['responses']['FORBIDDEN'];
      404: components['responses']['NOT_FOUND'];
      default: components['responses']['DEFAULT_ERROR'];
    };
  };
  updateTrip: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        trip_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['TripUpdate'];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['TripDetail'];
        };
      };
      401: components['responses']['UNAUTHORIZED'];
      403: components['responses']['FORBIDDEN'];
      404: components['responses']['NOT_FOUND'];
      409: components['responses']['CONFLICT'];
      422: components['responses']['UNPROCESSABLE_ENTITY'];
      default: components['responses']['DEFAULT_ERROR'];
    };
  };
  importBookings: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        trip_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'multipart/form-data': {
          /** @description A zero-based column index, or -1 for none */
          alight_stop_column?: number;
          /** @description A zero-based column index, or -1 for none */
          board_stop_column?: number;
          /** @description Refuses the import unless it matches this preview */
          digest?: string;
          /** @enum {string} */
          encoding?:
            | 'utf_8'
            | 'utf_16'
            | 'utf_16_le'
            | 'utf_16_be'
            | 'utf_32'
            | 'cp1252'
            | 'cp1251'
            | 'cp1253'
            | 'cp1255'
            | 'cp1256'
            | 'cp874'
            | 'cp932'
            | 'cp949'
            | 'cp950'
            | 'gb18030'
            | 'cp1250'
            | 'cp1254'
            | 'cp1257'
            | 'cp1258'
            | 'cp850'
            | 'mac_roman';
          /** @description A zero-based column index, or -1 for none */
          external_reference_column?: number;
          /** Format: binary */
          file: string;
          /** @description The first row of data */
          first_row?: number;
          /** @description A zero-based column index, or -1 for none */
          last_name_column?: number;
          /** @description A zero-based column index, or -1 for none */
          passenger_name_column?: number;
          /** @description A zero-based column index, or -1 for none */
          passenger_phone_column?: number;
          /** @description A zero-based column index, or -1 for none */
          seat_column?: number;
          /** @description A GTFS trip id or sheet name */
          source_id?: string;
          /** @description A zero-based column index, or -1 for none */
          status_column?: number;
          /** @description A zero-based column index, or -1 for none */
          ticket_count_column?: number;
        };
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['BookingImportResult'];
        };
      };
      401: components['responses']['UNAUTHORIZED'];
      403: components['responses']['FORBIDDEN'];
      404: components['responses']['NOT_FOUND'];
      422: components['responses']['UNPROCESSABLE_ENTITY'];
      default: components['responses']['DEFAULT_ERROR'];
    };
  };
  previewBookingImport: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        trip_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'multipart/form-data': {
          /** @description A zero-based column index, or -1 for none */
          alight_stop_column?: number;
          /** @description A zero-based column index, or -1 for none */
          board_stop_column?: number;
          /** @enum {string} */
          encoding?:
            | 'utf_8'
            | 'utf_16'
            | 'utf_16_le'
            | 'utf_16_be'
            | 'utf_32'
            | 'cp1252'
            | 'cp1251'
            | 'cp1253'
            | 'cp1255'
            | 'cp1256'
            | 'cp874'
            | 'cp932'
            | 'cp949'
            | 'cp950'
            | 'gb18030'
            | 'cp1250'
            | 'cp1254'
            | 'cp1257'
            | 'cp1258'
            | 'cp850'
            | 'mac_roman';
          /** @description A zero-based column index, or -1 for none */
          external_reference_column?: number;
          /** Format: binary */
          file: string;
          /** @description The first row of data */
          first_row?: number;
          /** @description A zero-based column index, or -1 for none */
          last_name_column?: number;
          /** @description A zero-based column index, or -1 for none */
          passenger_name_column?: number;
          /** @description A zero-based column index, or -1 for none */
          passenger_phone_column?: number;
          /** @description A zero-based column index, or -1 for none */
          seat_column?: number;
          /** @description A GTFS trip id or sheet name */
          source_id?: string;
          /** @description A zero-based column index, or -1 for none */
          status_column?: number;
          /** @description A zero-based column index, or -1 for none */
          ticket_count_column?: number;
        };
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['BookingImportPreview'];
        };
      };
      401: components['responses']['UNAUTHORIZED'];
      403: components['responses']['FORBIDDEN'];
      404: components['responses']['NOT_FOUND'];
      422: components['responses']['UNPROCESSABLE_ENTITY'];
      default: components['responses']['DEFAULT_ERROR'];
    };
  };
  getManifest: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        trip_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Manifest'];
        };
      };
      /** @description If-None-Match holds the current ETag */
      304: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      401: components['responses']['UNAUTHORIZED'];
      403: components['responses']['FORBIDDEN'];
      404: components['responses']['NOT_FOUND'];
      default: components['responses']['DEFAULT_ERROR'];
    };
  };
  createNote: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        trip_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['NoteCreate'];
      };
    };
    responses: {
      /** @description Created */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['CreatedNote'];
        };
      };
      401: components['responses']['UNAUTHORIZED'];
      403: components['responses']['FORBIDDEN'];
      404: components['responses']['NOT_FOUND'];
      422: components['responses']['UNPROCESSABLE_ENTITY'];
      default: components['responses']['DEFAULT_ERROR'];
    };
  };
  listValidations: {
    parameters: {
      query?: {
        cursor?: string | null;
        limit?: number;
      };
      header?: never;
      path: {
        trip_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ValidationPage'];
        };
      };
      401: components['responses']['UNAUTHORIZED'];
      403: components['responses']['FORBIDDEN'];
      404: components['responses']['NOT_FOUND'];
      422: components['responses']['UNPROCESSABLE_ENTITY'];
      default: components['responses']['DEFAULT_ERROR'];
    };
  };
  createValidation: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        trip_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ValidationCreate'];
      };
    };
    responses: {
      /** @description Created */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ValidationOutcome'];
        };
      };
      401: components['responses']['UNAUTHORIZED'];
      403: components['responses']['FORBIDDEN'];
      404: components['responses']['NOT_FOUND'];
      422: components['responses']['UNPROCESSABLE_ENTITY'];
      default: components['responses']['DEFAULT_ERROR'];
    };
  };
  createValidationBatch: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        trip_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ValidationBatchCreate'];
      };
    };
    responses: {
      /** @description Created */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ValidationBatch'];
        };
      };
      401: components['responses']['UNAUTHORIZED'];
      403: components['responses']['FORBIDDEN'];
      404: components['responses']['NOT_FOUND'];
      422: components['responses']['UNPROCESSABLE_ENTITY'];
      default: components['responses']['DEFAULT_ERROR'];
    };
  };
  createUpload: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'multipart/form-data': {
          conversation_id: string;
          /** Format: binary */
          file: string;
          /**
           * Format: uuid
           * @default null
           */
          id?: string | null;
        };
      };
    };
    responses: {
      /** @description Created */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Upload'];
        };
      };
      401: components['responses']['UNAUTHORIZED'];
      403: components['responses']['FORBIDDEN'];
      404: components['responses']['NOT_FOUND'];
      422: components['responses']['UNPROCESSABLE_ENTITY'];
      default: components['responses']['DEFAULT_ERROR'];
    };
  };
  getUpload: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        upload_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'image/jpeg': string;
        };
      };
      401: components['responses']['UNAUTHORIZED'];
      403: components['responses']['FORBIDDEN'];
      404: components['responses']['NOT_FOUND'];
      default: components['responses']['DEFAULT_ERROR'];
    };
  };
  undoValidation: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        validation_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['Action'];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Correction'];
        };
      };
      401: components['responses']['UNAUTHORIZED'];
      403: components['responses']['FORBIDDEN'];
      404: components['responses']['NOT_FOUND'];
      422: components['responses']['UNPROCESSABLE_ENTITY'];
      default: components['responses']['DEFAULT_ERROR'];
    };
  };
}
