// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

import { baseApi as api } from '../baseApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: (build) => ({
    listAccounts: build.query({
      query: (queryArg) => ({
        url: `/accounts`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          search: queryArg.search,
          company_id: queryArg.companyId,
          role: queryArg.role,
          status: queryArg.status,
        },
      }),
    }),
    getAccount: build.query({
      query: (queryArg) => ({
        url: `/accounts/${encodeURIComponent(String(queryArg.accountId))}`,
      }),
    }),
    updateAccount: build.mutation({
      query: (queryArg) => ({
        url: `/accounts/${encodeURIComponent(String(queryArg.accountId))}`,
        method: 'PATCH',
        body: queryArg.body,
      }),
    }),
    listApiKeys: build.query({
      query: (queryArg) => ({
        url: `/api-keys`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    createApiKey: build.mutation({
      query: (queryArg) => ({
        url: `/api-keys`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    revokeApiKey: build.mutation({
      query: (queryArg) => ({
        url: `/api-keys/${encodeURIComponent(String(queryArg.apiKeyId))}`,
        method: 'DELETE',
      }),
    }),
    exchangeApprovalToken: build.mutation({
      query: (queryArg) => ({
        url: `/auth/approval`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    login: build.mutation({
      query: (queryArg) => ({
        url: `/auth/login`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    logout: build.mutation({
      query: (queryArg) => ({
        url: `/auth/logout`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    requestPasswordReset: build.mutation({
      query: (queryArg) => ({
        url: `/auth/password-reset`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    confirmPasswordReset: build.mutation({
      query: (queryArg) => ({
        url: `/auth/password-reset/confirm`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    refreshSession: build.mutation({
      query: (queryArg) => ({
        url: `/auth/refresh`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    register: build.mutation({
      query: (queryArg) => ({
        url: `/auth/register`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    listBookings: build.query({
      query: (queryArg) => ({
        url: `/bookings`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          search: queryArg.search,
          company_id: queryArg.companyId,
          trip_id: queryArg.tripId,
        },
      }),
    }),
    createBooking: build.mutation({
      query: (queryArg) => ({
        url: `/bookings`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    getBooking: build.query({
      query: (queryArg) => ({
        url: `/bookings/${encodeURIComponent(String(queryArg.bookingId))}`,
      }),
    }),
    updateBooking: build.mutation({
      query: (queryArg) => ({
        url: `/bookings/${encodeURIComponent(String(queryArg.bookingId))}`,
        method: 'PATCH',
        body: queryArg.body,
      }),
    }),
    markNoShow: build.mutation({
      query: (queryArg) => ({
        url: `/bookings/${encodeURIComponent(String(queryArg.bookingId))}/no-show`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    listBuses: build.query({
      query: (queryArg) => ({
        url: `/buses`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          search: queryArg.search,
          company_id: queryArg.companyId,
        },
      }),
    }),
    createBus: build.mutation({
      query: (queryArg) => ({
        url: `/buses`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    deleteBus: build.mutation({
      query: (queryArg) => ({
        url: `/buses/${encodeURIComponent(String(queryArg.busId))}`,
        method: 'DELETE',
      }),
    }),
    getBus: build.query({
      query: (queryArg) => ({
        url: `/buses/${encodeURIComponent(String(queryArg.busId))}`,
      }),
    }),
    updateBus: build.mutation({
      query: (queryArg) => ({
        url: `/buses/${encodeURIComponent(String(queryArg.busId))}`,
        method: 'PATCH',
        body: queryArg.body,
      }),
    }),
    listCompanies: build.query({
      query: (queryArg) => ({
        url: `/companies`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          search: queryArg.search,
        },
      }),
    }),
    createCompany: build.mutation({
      query: (queryArg) => ({
        url: `/companies`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    listConversations: build.query({
      query: (queryArg) => ({
        url: `/conversations`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          kind: queryArg.kind,
        },
      }),
    }),
    getConversation: build.query({
      query: (queryArg) => ({
        url: `/conversations/${encodeURIComponent(String(queryArg.conversationId))}`,
      }),
    }),
    listMessages: build.query({
      query: (queryArg) => ({
        url: `/conversations/${encodeURIComponent(String(queryArg.conversationId))}/messages`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          after: queryArg.after,
        },
      }),
    }),
    createMessage: build.mutation({
      query: (queryArg) => ({
        url: `/conversations/${encodeURIComponent(String(queryArg.conversationId))}/messages`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    markConversationRead: build.mutation({
      query: (queryArg) => ({
        url: `/conversations/${encodeURIComponent(String(queryArg.conversationId))}/read`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    getDashboard: build.query({
      query: (queryArg) => ({
        url: `/dashboard`,
        params: {
          from: queryArg['from'],
          to: queryArg.to,
          company_id: queryArg.companyId,
        },
      }),
    }),
    getHealth: build.query({
      query: () => ({ url: `/health` }),
    }),
    createInstruction: build.mutation({
      query: (queryArg) => ({
        url: `/instructions`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    deleteMe: build.mutation({
      query: (queryArg) => ({
        url: `/me`,
        method: 'DELETE',
        body: queryArg.body,
      }),
    }),
    getMe: build.query({
      query: () => ({ url: `/me` }),
    }),
    updateMe: build.mutation({
      query: (queryArg) => ({
        url: `/me`,
        method: 'PATCH',
        body: queryArg.body,
      }),
    }),
    changePassword: build.mutation({
      query: (queryArg) => ({
        url: `/me/password`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    listNotices: build.query({
      query: (queryArg) => ({
        url: `/notices`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          trip_id: queryArg.tripId,
          captain_id: queryArg.captainId,
        },
      }),
    }),
    listNotifications: build.query({
      query: (queryArg) => ({
        url: `/notifications`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    markNotificationsRead: build.mutation({
      query: (queryArg) => ({
        url: `/notifications/read`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    listRoutes: build.query({
      query: (queryArg) => ({
        url: `/routes`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          search: queryArg.search,
          company_id: queryArg.companyId,
        },
      }),
    }),
    createRoute: build.mutation({
      query: (queryArg) => ({
        url: `/routes`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    previewStopImport: build.mutation({
      query: (queryArg) => ({
        url: `/routes/import-preview`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    deleteRoute: build.mutation({
      query: (queryArg) => ({
        url: `/routes/${encodeURIComponent(String(queryArg.routeId))}`,
        method: 'DELETE',
      }),
    }),
    getRoute: build.query({
      query: (queryArg) => ({
        url: `/routes/${encodeURIComponent(String(queryArg.routeId))}`,
      }),
    }),
    updateRoute: build.mutation({
      query: (queryArg) => ({
        url: `/routes/${encodeURIComponent(String(queryArg.routeId))}`,
        method: 'PATCH',
        body: queryArg.body,
      }),
    }),
    listTrips: build.query({
      query: (queryArg) => ({
        url: `/trips`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          search: queryArg.search,
          company_id: queryArg.companyId,
          from: queryArg['from'],
          to: queryArg.to,
          include_open: queryArg.includeOpen,
        },
      }),
    }),
    createTrip: build.mutation({
      query: (queryArg) => ({
        url: `/trips`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    createTripBatch: build.mutation({
      query: (queryArg) => ({
        url: `/trips/batch`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    deleteTrip: build.mutation({
      query: (queryArg) => ({
        url: `/trips/${encodeURIComponent(String(queryArg.tripId))}`,
        method: 'DELETE',
      }),
    }),
    getTrip: build.query({
      query: (queryArg) => ({
        url: `/trips/${encodeURIComponent(String(queryArg.tripId))}`,
      }),
    }),
    updateTrip: build.mutation({
      query: (queryArg) => ({
        url: `/trips/${encodeURIComponent(String(queryArg.tripId))}`,
        method: 'PATCH',
        body: queryArg.body,
      }),
    }),
    importBookings: build.mutation({
      query: (queryArg) => ({
        url: `/trips/${encodeURIComponent(String(queryArg.tripId))}/bookings/import`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    previewBookingImport: build.mutation({
      query: (queryArg) => ({
        url: `/trips/${encodeURIComponent(String(queryArg.tripId))}/bookings/import-preview`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    getManifest: build.query({
      query: (queryArg) => ({
        url: `/trips/${encodeURIComponent(String(queryArg.tripId))}/manifest`,
      }),
    }),
    createNote: build.mutation({
      query: (queryArg) => ({
        url: `/trips/${encodeURIComponent(String(queryArg.tripId))}/notes`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    listValidations: build.query({
      query: (queryArg) => ({
        url: `/trips/${encodeURIComponent(String(queryArg.tripId))}/validations`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    createValidation: build.mutation({
      query: (queryArg) => ({
        url: `/trips/${encodeURIComponent(String(queryArg.tripId))}/validations`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    createValidationBatch: build.mutation({
      query: (queryArg) => ({
        url: `/trips/${encodeURIComponent(String(queryArg.tripId))}/validations/batch`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    createUpload: build.mutation({
      query: (queryArg) => ({
        url: `/uploads`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    getUpload: build.query({
      query: (queryArg) => ({
        url: `/uploads/${encodeURIComponent(String(queryArg.uploadId))}`,
      }),
    }),
    undoValidation: build.mutation({
      query: (queryArg) => ({
        url: `/validations/${encodeURIComponent(String(queryArg.validationId))}/undo`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
