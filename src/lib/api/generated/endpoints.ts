// Code generated from server/api/openapi.yaml by `npm run generate`. DO NOT EDIT.
import { baseApi as api } from "../baseApi";
export const addTagTypes = [
  "me",
  "leaderboard",
  "adminUsers",
  "referrals",
  "badges",
  "passport",
  "adminSummary",
  "breweries",
  "trails",
  "featuredTrails",
  "deals",
  "events",
  "prizes",
  "orders",
  "support",
  "checkIns",
  "adminOrders",
  "stampReviews",
  "ledger",
  "staffCodes",
  "confirmations",
  "dealUses",
  "notifications",
  "pushSettings",
  "savedBreweries",
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      getLiveness: build.query<GetLivenessApiResponse, GetLivenessApiArg>({
        query: () => ({ url: `/healthz` }),
        providesTags: [],
      }),
      probeReachability: build.mutation<
        ProbeReachabilityApiResponse,
        ProbeReachabilityApiArg
      >({
        query: () => ({ url: `/healthz`, method: "HEAD" }),
        invalidatesTags: [],
      }),
      getReadiness: build.query<GetReadinessApiResponse, GetReadinessApiArg>({
        query: () => ({ url: `/readyz` }),
        providesTags: [],
      }),
      updateMe: build.mutation<UpdateMeApiResponse, UpdateMeApiArg>({
        query: (queryArg) => ({
          url: `/me`,
          method: "PATCH",
          body: queryArg.body,
        }),
        invalidatesTags: ["me", "leaderboard", "adminUsers"],
      }),
      deleteMe: build.mutation<DeleteMeApiResponse, DeleteMeApiArg>({
        query: (queryArg) => ({
          url: `/me`,
          method: "DELETE",
          body: queryArg.body,
        }),
        invalidatesTags: [],
      }),
      getMe: build.query<GetMeApiResponse, GetMeApiArg>({
        query: () => ({ url: `/me` }),
        providesTags: ["me"],
      }),
      changePassword: build.mutation<
        ChangePasswordApiResponse,
        ChangePasswordApiArg
      >({
        query: (queryArg) => ({
          url: `/me/password`,
          method: "PUT",
          body: queryArg.body,
        }),
        invalidatesTags: [],
      }),
      getReferrals: build.query<GetReferralsApiResponse, GetReferralsApiArg>({
        query: () => ({ url: `/me/referrals` }),
        providesTags: ["referrals"],
      }),
      requestPasswordReset: build.mutation<
        RequestPasswordResetApiResponse,
        RequestPasswordResetApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/reset-request`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: [],
      }),
      confirmPasswordReset: build.mutation<
        ConfirmPasswordResetApiResponse,
        ConfirmPasswordResetApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/reset-confirm`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: [],
      }),
      getPrivacyNotice: build.query<
        GetPrivacyNoticeApiResponse,
        GetPrivacyNoticeApiArg
      >({
        query: () => ({ url: `/privacy-notice` }),
        providesTags: [],
      }),
      listAdminBadges: build.query<
        ListAdminBadgesApiResponse,
        ListAdminBadgesApiArg
      >({
        query: () => ({ url: `/admin/badges` }),
        providesTags: ["badges"],
      }),
      createBadge: build.mutation<CreateBadgeApiResponse, CreateBadgeApiArg>({
        query: (queryArg) => ({
          url: `/admin/badges`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["badges", "passport", "adminSummary"],
      }),
      updateBadge: build.mutation<UpdateBadgeApiResponse, UpdateBadgeApiArg>({
        query: (queryArg) => ({
          url: `/admin/badges/${encodeURIComponent(String(queryArg.id))}`,
          method: "PATCH",
          body: queryArg.body,
        }),
        invalidatesTags: ["badges", "passport", "adminSummary"],
      }),
      listAdminBreweries: build.query<
        ListAdminBreweriesApiResponse,
        ListAdminBreweriesApiArg
      >({
        query: () => ({ url: `/admin/breweries` }),
        providesTags: ["breweries"],
      }),
      createBrewery: build.mutation<
        CreateBreweryApiResponse,
        CreateBreweryApiArg
      >({
        query: (queryArg) => ({
          url: `/admin/breweries`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["breweries", "passport", "adminSummary"],
      }),
      updateBrewery: build.mutation<
        UpdateBreweryApiResponse,
        UpdateBreweryApiArg
      >({
        query: (queryArg) => ({
          url: `/admin/breweries/${encodeURIComponent(String(queryArg.id))}`,
          method: "PATCH",
          body: queryArg.body,
        }),
        invalidatesTags: [
          "breweries",
          "passport",
          "trails",
          "featuredTrails",
          "deals",
          "events",
          "prizes",
          "adminSummary",
        ],
      }),
      getAdminSummary: build.query<
        GetAdminSummaryApiResponse,
        GetAdminSummaryApiArg
      >({
        query: () => ({ url: `/admin/summary` }),
        providesTags: [
          "adminSummary",
          "orders",
          "support",
          "events",
          "deals",
          "prizes",
          "featuredTrails",
          "breweries",
        ],
      }),
      getVisitStatistics: build.query<
        GetVisitStatisticsApiResponse,
        GetVisitStatisticsApiArg
      >({
        query: () => ({ url: `/admin/visit-statistics` }),
        providesTags: ["checkIns", "breweries"],
      }),
      searchUsers: build.query<SearchUsersApiResponse, SearchUsersApiArg>({
        query: (queryArg) => ({
          url: `/admin/users`,
          params: {
            search: queryArg.search,
            role: queryArg.role,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["adminUsers"],
      }),
      getUserRecord: build.query<GetUserRecordApiResponse, GetUserRecordApiArg>(
        {
          query: (queryArg) => ({
            url: `/admin/users/${encodeURIComponent(String(queryArg.id))}`,
          }),
          providesTags: ["adminUsers"],
        },
      ),
      updateUser: build.mutation<UpdateUserApiResponse, UpdateUserApiArg>({
        query: (queryArg) => ({
          url: `/admin/users/${encodeURIComponent(String(queryArg.id))}`,
          method: "PATCH",
          body: queryArg.body,
        }),
        invalidatesTags: [
          "adminUsers",
          "me",
          "leaderboard",
          "adminOrders",
          "support",
          "stampReviews",
        ],
      }),
      listUserLedgerEntries: build.query<
        ListUserLedgerEntriesApiResponse,
        ListUserLedgerEntriesApiArg
      >({
        query: (queryArg) => ({
          url: `/admin/users/${encodeURIComponent(String(queryArg.id))}/ledger`,
          params: {
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["adminUsers"],
      }),
      adjustPoints: build.mutation<AdjustPointsApiResponse, AdjustPointsApiArg>(
        {
          query: (queryArg) => ({
            url: `/admin/users/${encodeURIComponent(String(queryArg.id))}/adjustments`,
            method: "POST",
            body: queryArg.body,
          }),
          invalidatesTags: ["adminUsers", "me", "passport", "ledger"],
        },
      ),
      register: build.mutation<RegisterApiResponse, RegisterApiArg>({
        query: (queryArg) => ({
          url: `/auth/register`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: [],
      }),
      logIn: build.mutation<LogInApiResponse, LogInApiArg>({
        query: (queryArg) => ({
          url: `/auth/login`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: [],
      }),
      refreshSession: build.mutation<
        RefreshSessionApiResponse,
        RefreshSessionApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/refresh`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: [],
      }),
      logOut: build.mutation<LogOutApiResponse, LogOutApiArg>({
        query: (queryArg) => ({
          url: `/auth/logout`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: [],
      }),
      listBreweries: build.query<ListBreweriesApiResponse, ListBreweriesApiArg>(
        {
          query: () => ({ url: `/breweries` }),
          providesTags: ["breweries"],
        },
      ),
      getStaffCode: build.query<GetStaffCodeApiResponse, GetStaffCodeApiArg>({
        query: (queryArg) => ({
          url: `/admin/breweries/${encodeURIComponent(String(queryArg.id))}/staff-code`,
        }),
        providesTags: ["staffCodes", "adminUsers"],
      }),
      replaceStaffCode: build.mutation<
        ReplaceStaffCodeApiResponse,
        ReplaceStaffCodeApiArg
      >({
        query: (queryArg) => ({
          url: `/admin/breweries/${encodeURIComponent(String(queryArg.id))}/staff-code`,
          method: "POST",
        }),
        invalidatesTags: ["staffCodes"],
      }),
      joinStaff: build.mutation<JoinStaffApiResponse, JoinStaffApiArg>({
        query: (queryArg) => ({
          url: `/staff/join`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["me", "confirmations"],
      }),
      updateStaffBrewery: build.mutation<
        UpdateStaffBreweryApiResponse,
        UpdateStaffBreweryApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/brewery`,
          method: "PATCH",
          body: queryArg.body,
        }),
        invalidatesTags: ["breweries"],
      }),
      createCheckIn: build.mutation<
        CreateCheckInApiResponse,
        CreateCheckInApiArg
      >({
        query: (queryArg) => ({
          url: `/checkins`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: [
          "checkIns",
          "passport",
          "me",
          "ledger",
          "leaderboard",
        ],
      }),
      listCheckIns: build.query<ListCheckInsApiResponse, ListCheckInsApiArg>({
        query: (queryArg) => ({
          url: `/checkins`,
          params: {
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["checkIns"],
      }),
      attachCheckInPhoto: build.mutation<
        AttachCheckInPhotoApiResponse,
        AttachCheckInPhotoApiArg
      >({
        query: (queryArg) => ({
          url: `/checkins/${encodeURIComponent(String(queryArg.id))}`,
          method: "PATCH",
          body: queryArg.body,
        }),
        invalidatesTags: ["checkIns"],
      }),
      deleteCheckIn: build.mutation<
        DeleteCheckInApiResponse,
        DeleteCheckInApiArg
      >({
        query: (queryArg) => ({
          url: `/checkins/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["checkIns"],
      }),
      lookUpCode: build.mutation<LookUpCodeApiResponse, LookUpCodeApiArg>({
        query: (queryArg) => ({
          url: `/confirm/lookup`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: [],
      }),
      confirmCode: build.mutation<ConfirmCodeApiResponse, ConfirmCodeApiArg>({
        query: (queryArg) => ({
          url: `/confirm`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["confirmations"],
      }),
      listTodaysConfirmations: build.query<
        ListTodaysConfirmationsApiResponse,
        ListTodaysConfirmationsApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/confirmations`,
          params: {
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["confirmations"],
      }),
      listWaitingPickups: build.query<
        ListWaitingPickupsApiResponse,
        ListWaitingPickupsApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/pickups`,
          params: {
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["confirmations", "adminOrders"],
      }),
      listDeals: build.query<ListDealsApiResponse, ListDealsApiArg>({
        query: () => ({ url: `/deals` }),
        providesTags: ["deals", "dealUses", "breweries"],
      }),
      issueDealCode: build.mutation<
        IssueDealCodeApiResponse,
        IssueDealCodeApiArg
      >({
        query: (queryArg) => ({
          url: `/deals/${encodeURIComponent(String(queryArg.id))}/use`,
          method: "POST",
        }),
        invalidatesTags: ["dealUses"],
      }),
      getDealUse: build.query<GetDealUseApiResponse, GetDealUseApiArg>({
        query: (queryArg) => ({
          url: `/deal-uses/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["dealUses"],
      }),
      listAdminDeals: build.query<
        ListAdminDealsApiResponse,
        ListAdminDealsApiArg
      >({
        query: () => ({ url: `/admin/deals` }),
        providesTags: ["deals"],
      }),
      createDeal: build.mutation<CreateDealApiResponse, CreateDealApiArg>({
        query: (queryArg) => ({
          url: `/admin/deals`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["deals", "adminSummary"],
      }),
      updateDeal: build.mutation<UpdateDealApiResponse, UpdateDealApiArg>({
        query: (queryArg) => ({
          url: `/admin/deals/${encodeURIComponent(String(queryArg.id))}`,
          method: "PUT",
          body: queryArg.body,
        }),
        invalidatesTags: ["deals", "adminSummary"],
      }),
      setDealArchived: build.mutation<
        SetDealArchivedApiResponse,
        SetDealArchivedApiArg
      >({
        query: (queryArg) => ({
          url: `/admin/deals/${encodeURIComponent(String(queryArg.id))}`,
          method: "PATCH",
          body: queryArg.body,
        }),
        invalidatesTags: ["deals", "adminSummary"],
      }),
      listEvents: build.query<ListEventsApiResponse, ListEventsApiArg>({
        query: () => ({ url: `/events` }),
        providesTags: ["events", "breweries"],
      }),
      listAdminEvents: build.query<
        ListAdminEventsApiResponse,
        ListAdminEventsApiArg
      >({
        query: () => ({ url: `/admin/events` }),
        providesTags: ["events"],
      }),
      createEvent: build.mutation<CreateEventApiResponse, CreateEventApiArg>({
        query: (queryArg) => ({
          url: `/admin/events`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["events", "adminSummary"],
      }),
      updateEvent: build.mutation<UpdateEventApiResponse, UpdateEventApiArg>({
        query: (queryArg) => ({
          url: `/admin/events/${encodeURIComponent(String(queryArg.id))}`,
          method: "PUT",
          body: queryArg.body,
        }),
        invalidatesTags: ["events", "adminSummary"],
      }),
      setEventArchived: build.mutation<
        SetEventArchivedApiResponse,
        SetEventArchivedApiArg
      >({
        query: (queryArg) => ({
          url: `/admin/events/${encodeURIComponent(String(queryArg.id))}`,
          method: "PATCH",
          body: queryArg.body,
        }),
        invalidatesTags: ["events", "adminSummary"],
      }),
      getLeaderboard: build.query<
        GetLeaderboardApiResponse,
        GetLeaderboardApiArg
      >({
        query: (queryArg) => ({
          url: `/leaderboard`,
          params: {
            period: queryArg.period,
          },
        }),
        providesTags: ["leaderboard"],
      }),
      uploadMedia: build.mutation<UploadMediaApiResponse, UploadMediaApiArg>({
        query: (queryArg) => ({
          url: `/media`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: [],
      }),
      getMedia: build.query<GetMediaApiResponse, GetMediaApiArg>({
        query: (queryArg) => ({
          url: `/media/${encodeURIComponent(String(queryArg.id))}`,
          params: {
            size: queryArg.size,
          },
        }),
        providesTags: [],
      }),
      listNotifications: build.query<
        ListNotificationsApiResponse,
        ListNotificationsApiArg
      >({
        query: (queryArg) => ({
          url: `/notifications`,
          params: {
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["notifications"],
      }),
      markNotificationsRead: build.mutation<
        MarkNotificationsReadApiResponse,
        MarkNotificationsReadApiArg
      >({
        query: (queryArg) => ({
          url: `/notifications/read`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["notifications"],
      }),
      getPushSettings: build.query<
        GetPushSettingsApiResponse,
        GetPushSettingsApiArg
      >({
        query: () => ({ url: `/me/push-settings` }),
        providesTags: ["pushSettings"],
      }),
      updatePushSetting: build.mutation<
        UpdatePushSettingApiResponse,
        UpdatePushSettingApiArg
      >({
        query: (queryArg) => ({
          url: `/me/push-settings`,
          method: "PATCH",
          body: queryArg.body,
        }),
        invalidatesTags: ["pushSettings"],
      }),
      registerPushToken: build.mutation<
        RegisterPushTokenApiResponse,
        RegisterPushTokenApiArg
      >({
        query: (queryArg) => ({
          url: `/me/push-token`,
          method: "PUT",
          body: queryArg.body,
        }),
        invalidatesTags: [],
      }),
      listAdminOrders: build.query<
        ListAdminOrdersApiResponse,
        ListAdminOrdersApiArg
      >({
        query: (queryArg) => ({
          url: `/admin/orders`,
          params: {
            status: queryArg.status,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["adminOrders"],
      }),
      listFlaggedOrders: build.query<
        ListFlaggedOrdersApiResponse,
        ListFlaggedOrdersApiArg
      >({
        query: () => ({ url: `/admin/flagged-orders` }),
        providesTags: ["adminOrders"],
      }),
      shipOrder: build.mutation<ShipOrderApiResponse, ShipOrderApiArg>({
        query: (queryArg) => ({
          url: `/admin/orders/${encodeURIComponent(String(queryArg.id))}/ship`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["adminOrders", "adminSummary", "orders"],
      }),
      redeemPrize: build.mutation<RedeemPrizeApiResponse, RedeemPrizeApiArg>({
        query: (queryArg) => ({
          url: `/prizes/${encodeURIComponent(String(queryArg.id))}/redeem`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["orders", "prizes", "passport", "me", "ledger"],
      }),
      listOrders: build.query<ListOrdersApiResponse, ListOrdersApiArg>({
        query: () => ({ url: `/orders` }),
        providesTags: ["orders"],
      }),
      cancelOrder: build.mutation<CancelOrderApiResponse, CancelOrderApiArg>({
        query: (queryArg) => ({
          url: `/orders/${encodeURIComponent(String(queryArg.id))}/cancel`,
          method: "POST",
        }),
        invalidatesTags: [
          "orders",
          "prizes",
          "passport",
          "me",
          "ledger",
          "adminOrders",
          "adminSummary",
          "adminUsers",
        ],
      }),
      getPassport: build.query<GetPassportApiResponse, GetPassportApiArg>({
        query: () => ({ url: `/passport` }),
        providesTags: ["passport"],
      }),
      listLedgerEntries: build.query<
        ListLedgerEntriesApiResponse,
        ListLedgerEntriesApiArg
      >({
        query: (queryArg) => ({
          url: `/ledger`,
          params: {
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["ledger"],
      }),
      listPrizes: build.query<ListPrizesApiResponse, ListPrizesApiArg>({
        query: () => ({ url: `/prizes` }),
        providesTags: ["prizes", "breweries"],
      }),
      listAdminPrizes: build.query<
        ListAdminPrizesApiResponse,
        ListAdminPrizesApiArg
      >({
        query: () => ({ url: `/admin/prizes` }),
        providesTags: ["prizes", "breweries"],
      }),
      createPrize: build.mutation<CreatePrizeApiResponse, CreatePrizeApiArg>({
        query: (queryArg) => ({
          url: `/admin/prizes`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["prizes"],
      }),
      updatePrize: build.mutation<UpdatePrizeApiResponse, UpdatePrizeApiArg>({
        query: (queryArg) => ({
          url: `/admin/prizes/${encodeURIComponent(String(queryArg.id))}`,
          method: "PATCH",
          body: queryArg.body,
        }),
        invalidatesTags: ["prizes"],
      }),
      listSavedBreweries: build.query<
        ListSavedBreweriesApiResponse,
        ListSavedBreweriesApiArg
      >({
        query: () => ({ url: `/saved-breweries` }),
        providesTags: ["savedBreweries"],
      }),
      addSavedBrewery: build.mutation<
        AddSavedBreweryApiResponse,
        AddSavedBreweryApiArg
      >({
        query: (queryArg) => ({
          url: `/saved-breweries/${encodeURIComponent(String(queryArg.id))}`,
          method: "PUT",
        }),
        invalidatesTags: ["savedBreweries"],
      }),
      removeSavedBrewery: build.mutation<
        RemoveSavedBreweryApiResponse,
        RemoveSavedBreweryApiArg
      >({
        query: (queryArg) => ({
          url: `/saved-breweries/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["savedBreweries"],
      }),
      previewMemberList: build.mutation<
        PreviewMemberListApiResponse,
        PreviewMemberListApiArg
      >({
        query: (queryArg) => ({
          url: `/admin/member-list/preview`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: [],
      }),
      importMemberList: build.mutation<
        ImportMemberListApiResponse,
        ImportMemberListApiArg
      >({
        query: (queryArg) => ({
          url: `/admin/member-list/import`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: [
          "breweries",
          "passport",
          "deals",
          "events",
          "adminSummary",
        ],
      }),
      exportReport: build.query<ExportReportApiResponse, ExportReportApiArg>({
        query: (queryArg) => ({
          url: `/admin/exports/${encodeURIComponent(String(queryArg.report))}`,
        }),
        providesTags: [],
      }),
      requestStampReview: build.mutation<
        RequestStampReviewApiResponse,
        RequestStampReviewApiArg
      >({
        query: (queryArg) => ({
          url: `/stamp-reviews`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["stampReviews", "adminSummary"],
      }),
      listStampReviews: build.query<
        ListStampReviewsApiResponse,
        ListStampReviewsApiArg
      >({
        query: () => ({ url: `/stamp-reviews` }),
        providesTags: ["stampReviews", "passport"],
      }),
      listStampReviewQueue: build.query<
        ListStampReviewQueueApiResponse,
        ListStampReviewQueueApiArg
      >({
        query: (queryArg) => ({
          url: `/admin/stamp-reviews`,
          params: {
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["stampReviews", "breweries"],
      }),
      decideStampReview: build.mutation<
        DecideStampReviewApiResponse,
        DecideStampReviewApiArg
      >({
        query: (queryArg) => ({
          url: `/admin/stamp-reviews/${encodeURIComponent(String(queryArg.id))}/decision`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: [
          "stampReviews",
          "adminSummary",
          "adminUsers",
          "checkIns",
          "leaderboard",
        ],
      }),
      createSupportRequest: build.mutation<
        CreateSupportRequestApiResponse,
        CreateSupportRequestApiArg
      >({
        query: (queryArg) => ({
          url: `/support`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["support", "adminSummary"],
      }),
      listSupportRequests: build.query<
        ListSupportRequestsApiResponse,
        ListSupportRequestsApiArg
      >({
        query: (queryArg) => ({
          url: `/support`,
          params: {
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["support"],
      }),
      getSupportRequest: build.query<
        GetSupportRequestApiResponse,
        GetSupportRequestApiArg
      >({
        query: (queryArg) => ({
          url: `/support/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["support"],
      }),
      listSupportInbox: build.query<
        ListSupportInboxApiResponse,
        ListSupportInboxApiArg
      >({
        query: (queryArg) => ({
          url: `/admin/support`,
          params: {
            status: queryArg.status,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["support"],
      }),
      setSupportStatus: build.mutation<
        SetSupportStatusApiResponse,
        SetSupportStatusApiArg
      >({
        query: (queryArg) => ({
          url: `/admin/support/${encodeURIComponent(String(queryArg.id))}`,
          method: "PATCH",
          body: queryArg.body,
        }),
        invalidatesTags: ["support", "adminSummary"],
      }),
      createSupportReply: build.mutation<
        CreateSupportReplyApiResponse,
        CreateSupportReplyApiArg
      >({
        query: (queryArg) => ({
          url: `/admin/support/${encodeURIComponent(String(queryArg.id))}/replies`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["support", "adminSummary"],
      }),
      listTrails: build.query<ListTrailsApiResponse, ListTrailsApiArg>({
        query: () => ({ url: `/trails` }),
        providesTags: ["trails", "breweries"],
      }),
      createTrail: build.mutation<CreateTrailApiResponse, CreateTrailApiArg>({
        query: (queryArg) => ({
          url: `/trails`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["trails"],
      }),
      updateTrail: build.mutation<UpdateTrailApiResponse, UpdateTrailApiArg>({
        query: (queryArg) => ({
          url: `/trails/${encodeURIComponent(String(queryArg.id))}`,
          method: "PATCH",
          body: queryArg.body,
        }),
        invalidatesTags: ["trails"],
      }),
      deleteTrail: build.mutation<DeleteTrailApiResponse, DeleteTrailApiArg>({
        query: (queryArg) => ({
          url: `/trails/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["trails"],
      }),
      listFeaturedTrails: build.query<
        ListFeaturedTrailsApiResponse,
        ListFeaturedTrailsApiArg
      >({
        query: () => ({ url: `/featured-trails` }),
        providesTags: ["featuredTrails", "breweries"],
      }),
      listAdminFeaturedTrails: build.query<
        ListAdminFeaturedTrailsApiResponse,
        ListAdminFeaturedTrailsApiArg
      >({
        query: () => ({ url: `/admin/featured-trails` }),
        providesTags: ["featuredTrails", "breweries"],
      }),
      createFeaturedTrail: build.mutation<
        CreateFeaturedTrailApiResponse,
        CreateFeaturedTrailApiArg
      >({
        query: (queryArg) => ({
          url: `/admin/featured-trails`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["featuredTrails", "adminSummary"],
      }),
      updateFeaturedTrail: build.mutation<
        UpdateFeaturedTrailApiResponse,
        UpdateFeaturedTrailApiArg
      >({
        query: (queryArg) => ({
          url: `/admin/featured-trails/${encodeURIComponent(String(queryArg.id))}`,
          method: "PATCH",
          body: queryArg.body,
        }),
        invalidatesTags: ["featuredTrails", "adminSummary"],
      }),
      deleteFeaturedTrail: build.mutation<
        DeleteFeaturedTrailApiResponse,
        DeleteFeaturedTrailApiArg
      >({
        query: (queryArg) => ({
          url: `/admin/featured-trails/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["featuredTrails", "adminSummary"],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as api };
export type GetLivenessApiResponse = unknown;
export type GetLivenessApiArg = void;
export type ProbeReachabilityApiResponse = unknown;
export type ProbeReachabilityApiArg = void;
export type GetReadinessApiResponse = unknown;
export type GetReadinessApiArg = void;
export type UpdateMeApiResponse = /** status 200 The signed-in user. */ User;
export type UpdateMeApiArg = {
  body: ProfileChanges;
};
export type DeleteMeApiResponse = unknown;
export type DeleteMeApiArg = {
  body: AccountDeletion;
};
export type GetMeApiResponse = /** status 200 The signed-in user. */ User;
export type GetMeApiArg = void;
export type ChangePasswordApiResponse = unknown;
export type ChangePasswordApiArg = {
  body: PasswordChange;
};
export type GetReferralsApiResponse =
  /** status 200 The caller's invite link and its results. */ ReferralSummary;
export type GetReferralsApiArg = void;
export type RequestPasswordResetApiResponse = unknown;
export type RequestPasswordResetApiArg = {
  body: PasswordResetRequest;
};
export type ConfirmPasswordResetApiResponse =
  /** status 200 A new session. */ Session;
export type ConfirmPasswordResetApiArg = {
  body: PasswordResetConfirmation;
};
export type GetPrivacyNoticeApiResponse =
  /** status 200 The notice. */ PrivacyNotice;
export type GetPrivacyNoticeApiArg = void;
export type ListAdminBadgesApiResponse = /** status 200 The badges. */ {
  items: Badge[];
};
export type ListAdminBadgesApiArg = void;
export type CreateBadgeApiResponse = /** status 201 The badge. */ Badge;
export type CreateBadgeApiArg = {
  body: NewBadge;
};
export type UpdateBadgeApiResponse = /** status 200 The badge. */ Badge;
export type UpdateBadgeApiArg = {
  id: string;
  body: BadgeChanges;
};
export type ListAdminBreweriesApiResponse = /** status 200 The breweries. */ {
  items: Brewery[];
};
export type ListAdminBreweriesApiArg = void;
export type CreateBreweryApiResponse = /** status 201 The brewery. */ Brewery;
export type CreateBreweryApiArg = {
  body: NewBrewery;
};
export type UpdateBreweryApiResponse = /** status 200 The brewery. */ Brewery;
export type UpdateBreweryApiArg = {
  id: string;
  body: BreweryChanges;
};
export type GetAdminSummaryApiResponse =
  /** status 200 The counts. */ AdminSummary;
export type GetAdminSummaryApiArg = void;
export type GetVisitStatisticsApiResponse =
  /** status 200 The statistics. */ VisitStatistics;
export type GetVisitStatisticsApiArg = void;
export type SearchUsersApiResponse = /** status 200 One page. */ {
  items: User[];
  nextCursor?: string;
};
export type SearchUsersApiArg = {
  search?: string;
  role?: Role;
  /** The previous page's nextCursor. A page holds 50 items. */
  cursor?: string;
};
export type GetUserRecordApiResponse =
  /** status 200 The user with their stamps. */ UserRecord;
export type GetUserRecordApiArg = {
  id: string;
};
export type UpdateUserApiResponse = /** status 200 The user. */ User;
export type UpdateUserApiArg = {
  id: string;
  body: UserChanges;
};
export type ListUserLedgerEntriesApiResponse =
  /** status 200 One page, newest first. */ LedgerPage;
export type ListUserLedgerEntriesApiArg = {
  id: string;
  /** The previous page's nextCursor. A page holds 50 items. */
  cursor?: string;
};
export type AdjustPointsApiResponse = /** status 200 The user. */ User;
export type AdjustPointsApiArg = {
  id: string;
  body: PointsAdjustment;
};
export type RegisterApiResponse = /** status 201 A new session. */ Session;
export type RegisterApiArg = {
  body: Registration;
};
export type LogInApiResponse = /** status 200 A new session. */ Session;
export type LogInApiArg = {
  body: Credentials;
};
export type RefreshSessionApiResponse = /** status 200 New tokens. */ TokenPair;
export type RefreshSessionApiArg = {
  body: SessionReference;
};
export type LogOutApiResponse = unknown;
export type LogOutApiArg = {
  body: SessionReference;
};
export type ListBreweriesApiResponse =
  /** status 200 The directory. */ BreweryDirectory;
export type ListBreweriesApiArg = void;
export type GetStaffCodeApiResponse = /** status 200 The code. */ StaffCode;
export type GetStaffCodeApiArg = {
  id: string;
};
export type ReplaceStaffCodeApiResponse =
  /** status 200 The new code. */ StaffCode;
export type ReplaceStaffCodeApiArg = {
  id: string;
};
export type JoinStaffApiResponse = /** status 200 The caller. */ User;
export type JoinStaffApiArg = {
  body: StaffJoinRequest;
};
export type UpdateStaffBreweryApiResponse =
  /** status 200 The brewery. */ Brewery;
export type UpdateStaffBreweryApiArg = {
  body: StaffBreweryChanges;
};
export type CreateCheckInApiResponse =
  /** status 201 The outcome. */ CheckInOutcome;
export type CreateCheckInApiArg = {
  body: NewCheckIn;
};
export type ListCheckInsApiResponse = /** status 200 One page. */ {
  items: CheckIn[];
  nextCursor?: string;
};
export type ListCheckInsApiArg = {
  /** The previous page's nextCursor. A page holds 50 items. */
  cursor?: string;
};
export type AttachCheckInPhotoApiResponse =
  /** status 200 The check-in. */ CheckIn;
export type AttachCheckInPhotoApiArg = {
  id: string;
  body: CheckInPhoto;
};
export type DeleteCheckInApiResponse = unknown;
export type DeleteCheckInApiArg = {
  id: string;
};
export type LookUpCodeApiResponse =
  /** status 200 A code that the caller can confirm. */ CodeDetails;
export type LookUpCodeApiArg = {
  body: CodeLookup;
};
export type ConfirmCodeApiResponse =
  /** status 200 What was confirmed. */ CodeDetails;
export type ConfirmCodeApiArg = {
  body: CodeConfirmation;
};
export type ListTodaysConfirmationsApiResponse =
  /** status 200 One page. */ CounterEntryPage;
export type ListTodaysConfirmationsApiArg = {
  /** The previous page's nextCursor. A page holds 50 items. */
  cursor?: string;
};
export type ListWaitingPickupsApiResponse =
  /** status 200 One page. */ CounterEntryPage;
export type ListWaitingPickupsApiArg = {
  /** The previous page's nextCursor. A page holds 50 items. */
  cursor?: string;
};
export type ListDealsApiResponse = /** status 200 Every active deal. */ {
  items: ActiveDeal[];
};
export type ListDealsApiArg = void;
export type IssueDealCodeApiResponse = /** status 200 The live code. */ DealUse;
export type IssueDealCodeApiArg = {
  id: string;
};
export type GetDealUseApiResponse =
  /** status 200 The code and its status. */ DealUse;
export type GetDealUseApiArg = {
  id: string;
};
export type ListAdminDealsApiResponse = /** status 200 The deals. */ {
  items: Deal[];
};
export type ListAdminDealsApiArg = void;
export type CreateDealApiResponse = /** status 201 The deal. */ Deal;
export type CreateDealApiArg = {
  body: DealInput;
};
export type UpdateDealApiResponse = /** status 200 The deal. */ Deal;
export type UpdateDealApiArg = {
  id: string;
  body: DealInput;
};
export type SetDealArchivedApiResponse = /** status 200 The deal. */ Deal;
export type SetDealArchivedApiArg = {
  id: string;
  body: ArchivedState;
};
export type ListEventsApiResponse =
  /** status 200 Every upcoming event. */ EventList;
export type ListEventsApiArg = void;
export type ListAdminEventsApiResponse =
  /** status 200 The events. */ EventList;
export type ListAdminEventsApiArg = void;
export type CreateEventApiResponse = /** status 201 The event. */ Event;
export type CreateEventApiArg = {
  body: EventInput;
};
export type UpdateEventApiResponse = /** status 200 The event. */ Event;
export type UpdateEventApiArg = {
  id: string;
  body: EventInput;
};
export type SetEventArchivedApiResponse = /** status 200 The event. */ Event;
export type SetEventArchivedApiArg = {
  id: string;
  body: ArchivedState;
};
export type GetLeaderboardApiResponse =
  /** status 200 The ranking. */ Leaderboard;
export type GetLeaderboardApiArg = {
  /** month, the default, is the current calendar month in Central time. */
  period?: LeaderboardPeriod;
};
export type UploadMediaApiResponse =
  /** status 201 The stored image. It is deleted after 24 hours unless something refers to it. */ {
    url: string;
  };
export type UploadMediaApiArg = {
  body: {
    file: Blob;
  };
};
export type GetMediaApiResponse = /** status 200 The image. */ Blob;
export type GetMediaApiArg = {
  id: string;
  /** full is at most 2048 px on its longer side, and small at most 480 px. */
  size?: "full" | "small";
};
export type ListNotificationsApiResponse = /** status 200 One page. */ {
  items: Notification[];
  nextCursor?: string;
};
export type ListNotificationsApiArg = {
  /** The previous page's nextCursor. A page holds 50 items. */
  cursor?: string;
};
export type MarkNotificationsReadApiResponse = unknown;
export type MarkNotificationsReadApiArg = {
  body: {
    /** The createdAt of the newest one seen. */
    createdUntil: string;
  };
};
export type GetPushSettingsApiResponse =
  /** status 200 The kinds that are listed but not pushed. */ {
    mutedKinds: NotificationKind[];
  };
export type GetPushSettingsApiArg = void;
export type UpdatePushSettingApiResponse = unknown;
export type UpdatePushSettingApiArg = {
  body: {
    kind: NotificationKind;
    isEnabled: boolean;
  };
};
export type RegisterPushTokenApiResponse = unknown;
export type RegisterPushTokenApiArg = {
  body: {
    token: string;
  };
};
export type ListAdminOrdersApiResponse =
  /** status 200 One page. */ AdminOrderList;
export type ListAdminOrdersApiArg = {
  /** pending when omitted. */
  status?: OrderStatus;
  /** The previous page's nextCursor. A page holds 50 items. */
  cursor?: string;
};
export type ListFlaggedOrdersApiResponse =
  /** status 200 The orders. */ AdminOrderList;
export type ListFlaggedOrdersApiArg = void;
export type ShipOrderApiResponse = /** status 200 The order. */ PrizeOrder;
export type ShipOrderApiArg = {
  id: string;
  body: Shipment;
};
export type RedeemPrizeApiResponse = /** status 201 The order. */ PrizeOrder;
export type RedeemPrizeApiArg = {
  id: string;
  body: Redemption;
};
export type ListOrdersApiResponse = /** status 200 The orders. */ {
  items: PrizeOrder[];
};
export type ListOrdersApiArg = void;
export type CancelOrderApiResponse = /** status 200 The order. */ PrizeOrder;
export type CancelOrderApiArg = {
  id: string;
};
export type GetPassportApiResponse =
  /** status 200 The caller's passport. */ Passport;
export type GetPassportApiArg = void;
export type ListLedgerEntriesApiResponse =
  /** status 200 One page. */ LedgerPage;
export type ListLedgerEntriesApiArg = {
  /** The previous page's nextCursor. A page holds 50 items. */
  cursor?: string;
};
export type ListPrizesApiResponse = /** status 200 The prizes. */ PrizeList;
export type ListPrizesApiArg = void;
export type ListAdminPrizesApiResponse =
  /** status 200 The prizes. */ PrizeList;
export type ListAdminPrizesApiArg = void;
export type CreatePrizeApiResponse = /** status 201 The prize. */ Prize;
export type CreatePrizeApiArg = {
  body: NewPrize;
};
export type UpdatePrizeApiResponse = /** status 200 The prize. */ Prize;
export type UpdatePrizeApiArg = {
  id: string;
  body: PrizeChanges;
};
export type ListSavedBreweriesApiResponse =
  /** status 200 The saved breweries. */ SavedBreweryList;
export type ListSavedBreweriesApiArg = void;
export type AddSavedBreweryApiResponse = unknown;
export type AddSavedBreweryApiArg = {
  id: string;
};
export type RemoveSavedBreweryApiResponse = unknown;
export type RemoveSavedBreweryApiArg = {
  id: string;
};
export type PreviewMemberListApiResponse =
  /** status 200 The outcome of every row. */ ImportReport;
export type PreviewMemberListApiArg = {
  body: MemberListFile;
};
export type ImportMemberListApiResponse =
  /** status 200 The outcome of every row. */ ImportReport;
export type ImportMemberListApiArg = {
  body: MemberListFile;
};
export type ExportReportApiResponse =
  /** status 200 UTF-8 with a byte-order mark. */ string;
export type ExportReportApiArg = {
  report: ReportName;
};
export type RequestStampReviewApiResponse =
  /** status 201 The review. */ StampReview;
export type RequestStampReviewApiArg = {
  body: NewStampReview;
};
export type ListStampReviewsApiResponse = /** status 200 The reviews. */ {
  items: StampReview[];
};
export type ListStampReviewsApiArg = void;
export type ListStampReviewQueueApiResponse = /** status 200 One page. */ {
  items: QueuedStampReview[];
  nextCursor?: string;
};
export type ListStampReviewQueueApiArg = {
  /** The previous page's nextCursor. A page holds 50 items. */
  cursor?: string;
};
export type DecideStampReviewApiResponse =
  /** status 200 The decided review. */ StampReview;
export type DecideStampReviewApiArg = {
  id: string;
  body: StampReviewDecision;
};
export type CreateSupportRequestApiResponse =
  /** status 201 The request with its replies. */ SupportRequest;
export type CreateSupportRequestApiArg = {
  body: NewSupportRequest;
};
export type ListSupportRequestsApiResponse = /** status 200 One page. */ {
  items: SupportRequest[];
  nextCursor?: string;
};
export type ListSupportRequestsApiArg = {
  /** The previous page's nextCursor. A page holds 50 items. */
  cursor?: string;
};
export type GetSupportRequestApiResponse =
  /** status 200 The request with its replies. */ SupportRequest;
export type GetSupportRequestApiArg = {
  id: string;
};
export type ListSupportInboxApiResponse = /** status 200 One page. */ {
  items: SupportRequest[];
  nextCursor?: string;
};
export type ListSupportInboxApiArg = {
  /** Default: open. */
  status?: SupportStatus;
  /** The previous page's nextCursor. A page holds 50 items. */
  cursor?: string;
};
export type SetSupportStatusApiResponse =
  /** status 200 The request with its replies. */ SupportRequest;
export type SetSupportStatusApiArg = {
  id: string;
  body: SupportStatusChange;
};
export type CreateSupportReplyApiResponse =
  /** status 201 The request with its replies. */ SupportRequest;
export type CreateSupportReplyApiArg = {
  id: string;
  body: NewSupportReply;
};
export type ListTrailsApiResponse =
  /** status 200 At most 30 trails. */ TrailList;
export type ListTrailsApiArg = void;
export type CreateTrailApiResponse = /** status 201 The trail. */ Trail;
export type CreateTrailApiArg = {
  body: NewTrail;
};
export type UpdateTrailApiResponse = /** status 200 The trail. */ Trail;
export type UpdateTrailApiArg = {
  id: string;
  body: TrailChanges;
};
export type DeleteTrailApiResponse = unknown;
export type DeleteTrailApiArg = {
  id: string;
};
export type ListFeaturedTrailsApiResponse =
  /** status 200 At most 30 trails. */ TrailList;
export type ListFeaturedTrailsApiArg = void;
export type ListAdminFeaturedTrailsApiResponse =
  /** status 200 At most 30 trails. */ TrailList;
export type ListAdminFeaturedTrailsApiArg = void;
export type CreateFeaturedTrailApiResponse = /** status 201 The trail. */ Trail;
export type CreateFeaturedTrailApiArg = {
  body: NewTrail;
};
export type UpdateFeaturedTrailApiResponse = /** status 200 The trail. */ Trail;
export type UpdateFeaturedTrailApiArg = {
  id: string;
  body: TrailChanges;
};
export type DeleteFeaturedTrailApiResponse = unknown;
export type DeleteFeaturedTrailApiArg = {
  id: string;
};
export type ErrorCode =
  | "validation_failed"
  | "invalid_access_token"
  | "forbidden"
  | "not_found"
  | "method_not_allowed"
  | "body_too_large"
  | "body_incomplete"
  | "rate_limited"
  | "service_unavailable"
  | "internal_error"
  | "last_admin"
  | "wrong_reset_code"
  | "reset_code_expired"
  | "wrong_password"
  | "unknown_email"
  | "email_taken"
  | "invalid_refresh_token"
  | "unknown_staff_code"
  | "already_admin"
  | "distance_exceeded"
  | "already_checked_in"
  | "low_accuracy"
  | "check_in_expired"
  | "brewery_unavailable"
  | "code_unknown"
  | "code_expired"
  | "code_already_used"
  | "code_cancelled"
  | "code_wrong_brewery"
  | "deal_unavailable"
  | "deal_limit_reached"
  | "unsupported_image"
  | "image_too_large"
  | "media_unavailable"
  | "insufficient_points"
  | "out_of_stock"
  | "prize_unavailable"
  | "cost_changed"
  | "order_closed"
  | "stock_changed"
  | "unreadable_file"
  | "missing_header"
  | "already_stamped"
  | "review_limit_reached"
  | "review_already_decided"
  | "trail_limit_reached"
  | "too_few_stops";
export type ErrorBody = {
  code: ErrorCode;
  /** Fit to show to the user. */
  message: string;
  /** Messages by field name. Nested names are joined by dots. */
  fields?: {
    [key: string]: string;
  };
  /** With distance_exceeded. */
  distanceM?: number;
  /** With already_checked_in. */
  nextCheckInAt?: string;
  /** With code_already_used. */
  usedAt?: string;
  /** With code_wrong_brewery. */
  codeBreweryId?: string;
  /** With stock_changed. */
  currentStock?: number;
};
export type Role = "visitor" | "staff" | "admin";
export type User = {
  id: string;
  /** The access token's subject. */
  authSub: string;
  email: string;
  displayName: string;
  avatarUrl?: string;
  birthYearConfirmed: boolean;
  showOnLeaderboard: boolean;
  role: Role;
  staffBreweryId?: string;
  referralCode: string;
  referredBy?: string;
  pointsBalance: number;
  pointsLifetime: number;
  createdAt: string;
};
export type DisplayName = string;
export type MediaUrl = string;
export type ProfileChanges = {
  displayName?: DisplayName;
  avatarUrl?: MediaUrl;
  showOnLeaderboard?: boolean;
};
export type CurrentPassword = string;
export type AccountDeletion = {
  password: CurrentPassword;
};
export type NewPassword = string;
export type PasswordChange = {
  currentPassword: CurrentPassword;
  newPassword: NewPassword;
};
export type ReferralSummary = {
  inviteUrl: string;
  /** Accounts registered with the caller's code. */
  joinedCount: number;
  /** Those whose first stamp paid the caller. */
  stampedCount: number;
  pointsEarned: number;
  pointsPerReferral: number;
};
export type Email = string;
export type PasswordResetRequest = {
  email: Email;
};
export type Session = {
  accessToken: string;
  refreshToken: string;
  user: User;
};
export type PasswordResetConfirmation = {
  email: Email;
  /** In any case, with spaces or hyphens. */
  code: string;
  password: NewPassword;
};
export type PrivacySection = {
  title: string;
  paragraphs: string[];
};
export type PrivacyNotice = {
  summary: string;
  sections: PrivacySection[];
};
export type Badge = {
  id: string;
  name: string;
  description: string;
  threshold: number;
  iconUrl?: string;
  archived: boolean;
  /** Absent while locked. */
  earnedAt?: string;
};
export type BadgeName = string;
export type BadgeDescription = string;
export type BadgeThreshold = number;
export type NewBadge = {
  id?: string;
  name: BadgeName;
  description?: BadgeDescription;
  threshold: BadgeThreshold;
  iconUrl?: MediaUrl;
  archived?: boolean;
};
export type BadgeChanges = {
  name?: BadgeName;
  description?: BadgeDescription;
  threshold?: BadgeThreshold;
  iconUrl?: MediaUrl;
  archived?: boolean;
};
export type Latitude = number;
export type Longitude = number;
export type Region =
  | "North Texas"
  | "Central Texas"
  | "Hill Country"
  | "Gulf Coast"
  | "East Texas"
  | "South Texas"
  | "West Texas"
  | "Panhandle";
export type TimeZone = "America/Chicago" | "America/Denver";
export type TimeOfDay = string;
export type HoursRange = {
  open: TimeOfDay;
  close: TimeOfDay;
};
export type DailyHours = HoursRange[];
export type WeeklyHours = {
  mon?: DailyHours;
  tue?: DailyHours;
  wed?: DailyHours;
  thu?: DailyHours;
  fri?: DailyHours;
  sat?: DailyHours;
  sun?: DailyHours;
};
export type Brewery = {
  id: string;
  name: string;
  address: string;
  city: string;
  zip: string;
  lat: Latitude;
  lng: Longitude;
  region: Region;
  timeZone: TimeZone;
  hours?: WeeklyHours;
  description: string;
  phone?: string;
  websiteUrl?: string;
  photoUrl?: string;
  isMember: boolean;
  archived: boolean;
};
export type BreweryName = string;
export type BreweryAddress = string;
export type BreweryCity = string;
export type BreweryZip = string;
export type BreweryDescription = string;
export type BreweryPhone = string;
export type WebUrl = string;
export type NewBrewery = {
  id?: string;
  name: BreweryName;
  address?: BreweryAddress;
  city: BreweryCity;
  zip?: BreweryZip;
  lat: Latitude;
  lng: Longitude;
  region?: Region;
  timeZone?: TimeZone;
  hours?: WeeklyHours;
  description?: BreweryDescription;
  phone?: BreweryPhone;
  websiteUrl?: WebUrl;
  photoUrl?: MediaUrl;
  isMember?: boolean;
  archived?: boolean;
};
export type BreweryChanges = {
  name?: BreweryName;
  address?: BreweryAddress;
  city?: BreweryCity;
  zip?: BreweryZip;
  lat?: Latitude;
  lng?: Longitude;
  region?: Region;
  timeZone?: TimeZone;
  hours?: WeeklyHours;
  description?: BreweryDescription;
  phone?: BreweryPhone;
  websiteUrl?: WebUrl;
  photoUrl?: MediaUrl;
  isMember?: boolean;
  archived?: boolean;
};
export type AdminSummary = {
  pendingOrderCount: number;
  openRequestCount: number;
  pendingReviewCount: number;
  /** Active members. */
  breweryCount: number;
  /** Neither archived nor ended. */
  eventCount: number;
  /** Neither archived nor ended. */
  dealCount: number;
  prizeCount: number;
  badgeCount: number;
  /** Published. */
  featuredTrailCount: number;
};
export type WeeklyCheckInCount = {
  startsAt: string;
  checkInCount: number;
};
export type BreweryCheckInCount = {
  id: string;
  name: string;
  city: string;
  checkInCount: number;
};
export type VisitStatistics = {
  /** Oldest first, ending with the current week. A week starts on Monday in Central time. */
  weeks: WeeklyCheckInCount[];
  /** The past days that mostVisited and leastVisited cover. */
  rankingDayCount: number;
  mostVisited: BreweryCheckInCount[];
  leastVisited: BreweryCheckInCount[];
};
export type Stamp = {
  breweryId: string;
  firstCheckInId: string;
  stampedAt: string;
  breweryName: string;
  city: string;
  region: Region;
  timeZone: TimeZone;
  isFormerMember: boolean;
};
export type UserRecord = {
  user: User;
  isExcludedFromLeaderboard: boolean;
  stamps: Stamp[];
};
export type UserChanges = {
  role?: Role;
  /** Required for a new staff member and ignored for other roles. */
  staffBreweryId?: string | null;
  isExcludedFromLeaderboard?: boolean;
  shouldResetDisplayName?: boolean;
  shouldResetAvatar?: boolean;
};
export type LedgerReason =
  "stamp" | "badge" | "referral" | "redeem" | "refund" | "adjust";
export type LedgerEntry = {
  id: string;
  delta: number;
  reason: LedgerReason;
  /** The name of the brewery, badge or prize. */
  subjectName?: string;
  /** The admin's reason for an adjustment. */
  note?: string;
  createdAt: string;
};
export type LedgerPage = {
  items: LedgerEntry[];
  nextCursor?: string;
};
export type PointsAdjustment = {
  id: string;
  delta: number;
  /** The reason. The user sees it. */
  note: string;
};
export type Registration = {
  email: Email;
  password: NewPassword;
  displayName: DisplayName;
  /** Must be true. */
  birthYearConfirmed: boolean;
  referralCode?: string;
};
export type Credentials = {
  email: Email;
  password: string;
};
export type TokenPair = {
  accessToken: string;
  refreshToken: string;
};
export type SessionReference = {
  refreshToken: string;
};
export type CheckInRules = {
  maxDistanceM: number;
  maxAccuracyM: number;
  maxQueueHours: number;
  intervalHours: number;
  stampPoints: number;
  badgePoints: number;
  referralPoints: number;
};
export type BreweryDirectory = {
  items: Brewery[];
  checkInRules: CheckInRules;
  /** The value of the ETag header. */
  etag: string;
};
export type StaffCode = {
  /** Absent until an admin issues one. */
  code?: string;
  staffCount: number;
};
export type StaffJoinRequest = {
  code: string;
};
export type StaffBreweryChanges = {
  hours?: WeeklyHours;
  description?: BreweryDescription;
  photoUrl?: MediaUrl;
};
export type CheckIn = {
  id: string;
  userId: string;
  breweryId: string;
  lat?: Latitude;
  lng?: Longitude;
  accuracyM?: number;
  photoUrl?: string;
  note?: string;
  isNewStamp: boolean;
  /** The stamp's points without any badge's. */
  pointsAwarded: number;
  capturedAt: string;
  createdAt: string;
  deleted: boolean;
};
export type CheckInOutcome = {
  checkIn: CheckIn;
  unlockedBadges: Badge[];
  pointsBalance: number;
  stampCount: number;
};
export type CheckInNote = string;
export type NewCheckIn = {
  id: string;
  breweryId: string;
  lat: Latitude;
  lng: Longitude;
  accuracyM: number;
  capturedAt: string;
  /** From the same clock as capturedAt, so that the clock's error cancels out. */
  sentAt?: string;
  note?: CheckInNote;
  isLocationMocked?: boolean;
};
export type CheckInPhoto = {
  photoUrl: MediaUrl;
};
export type CodeKind = "deal" | "prize";
export type CodeDetails = {
  kind: CodeKind;
  code: string;
  title: string;
  /** The display name. */
  visitorName: string;
  terms?: string;
  prizeVariant?: string;
  /** A pickup code does not expire. */
  expiresAt?: string;
  confirmedAt?: string;
  serverTime: string;
};
export type TypedCode = string;
export type CodeLookup = {
  code: TypedCode;
};
export type CodeConfirmation = {
  code: TypedCode;
  id?: string;
};
export type CounterEntry = {
  id: string;
  kind: CodeKind;
  title: string;
  prizeVariant?: string;
  /** Empty for a deleted account. */
  visitorName: string;
  /** When it was confirmed or ordered. */
  occurredAt: string;
};
export type CounterEntryPage = {
  items: CounterEntry[];
  nextCursor?: string;
};
export type DealUse = {
  id: string;
  dealId: string;
  userId: string;
  code: string;
  issuedAt: string;
  expiresAt: string;
  status: "issued" | "confirmed" | "expired";
  confirmedAt?: string;
  confirmedBy?: string;
  /** The time of this response. The countdown starts from it. */
  serverTime: string;
};
export type ActiveDeal = {
  id: string;
  breweryId: string;
  title: string;
  terms: string;
  startsAt: string;
  endsAt: string;
  perUserLimit: number;
  /** perUserLimit minus the caller's confirmed uses. liveUse holds one of them. */
  usesLeft: number;
  liveUse?: DealUse;
};
export type Deal = {
  id: string;
  breweryId: string;
  breweryName: string;
  title: string;
  terms: string;
  startsAt: string;
  endsAt: string;
  timeZone: TimeZone;
  perUserLimit: number;
  archived: boolean;
  /** By all users. */
  confirmedUseCount: number;
};
export type DealInput = {
  /** Makes a retried creation idempotent. An update ignores it. */
  id?: string;
  breweryId: string;
  title: string;
  terms?: string;
  startsAt: string;
  endsAt: string;
  perUserLimit: number;
};
export type ArchivedState = {
  archived: boolean;
};
export type EventKind = "festival" | "brewery";
export type Event = {
  id: string;
  title: string;
  description: string;
  kind: EventKind;
  breweryId?: string;
  venue: string;
  lat: Latitude;
  lng: Longitude;
  region: Region;
  timeZone: TimeZone;
  startsAt: string;
  endsAt: string;
  ticketUrl?: string;
  photoUrl?: string;
  archived: boolean;
};
export type EventList = {
  items: Event[];
};
export type EventInput = {
  /** Makes a retried creation idempotent. An update ignores it. */
  id?: string;
  title: string;
  description?: string;
  kind: EventKind;
  breweryId?: string;
  venue: string;
  lat: Latitude;
  lng: Longitude;
  region?: Region;
  timeZone?: TimeZone;
  startsAt: string;
  endsAt: string;
  ticketUrl?: WebUrl;
  photoUrl?: MediaUrl;
};
export type LeaderboardEntry = {
  rank: number;
  displayName: string;
  avatarUrl?: string;
  points: number;
  isCurrentUser: boolean;
};
export type OwnRank = {
  /** Absent when the caller is hidden or has no points in the period. */
  rank?: number;
  points: number;
  /** By the caller's setting or an admin's exclusion. */
  isHidden: boolean;
};
export type Leaderboard = {
  items: LeaderboardEntry[];
  currentUser: OwnRank;
};
export type LeaderboardPeriod = "month" | "all";
export type NotificationKind =
  "referral" | "order" | "support" | "deal" | "event" | "stampReview";
export type Notification = {
  id: string;
  kind: NotificationKind;
  title: string;
  body: string;
  /** The order, the support request or the event. For deal and stampReview, the brewery. */
  subjectId?: string;
  createdAt: string;
  readAt?: string;
};
export type OrderStatus =
  "pending" | "shipped" | "pickupReady" | "collected" | "cancelled";
export type ShippingAddress = {
  line1: string;
  line2?: string;
  city: string;
  /** A US state or territory, by name or postal code in any case. Stored as the code. */
  state: string;
  /** A ZIP or ZIP+4. Stored as 78701 or 78701-1234. */
  zip: string;
};
export type PickupBrewery = {
  id: string;
  name: string;
  address: string;
  city: string;
  lat: Latitude;
  lng: Longitude;
  isFormerMember: boolean;
};
export type PrizeOrder = {
  id: string;
  userId: string;
  prizeId: string;
  prizeTitle: string;
  prizePhotoUrl?: string;
  prizeVariant?: string;
  /** The price paid. */
  costPoints: number;
  status: OrderStatus;
  shippingName?: string;
  shippingAddress?: ShippingAddress;
  trackingNumber?: string;
  pickupBrewery?: PickupBrewery;
  /** The pickup code. */
  code?: string;
  createdAt: string;
  /** When it was shipped, collected or cancelled. */
  closedAt?: string;
};
export type ActivityFlag =
  "mockedLocation" | "impossibleTravel" | "deletedReferrals";
export type AdminOrder = {
  order: PrizeOrder;
  /** Absent when the account was deleted. */
  ownerName?: string;
  /** Suspicious activity of the owner. Empty for a closed order. */
  flags: ActivityFlag[];
};
export type AdminOrderList = {
  items: AdminOrder[];
  nextCursor?: string;
};
export type Shipment = {
  /** An empty string means none. */
  trackingNumber?: string;
};
export type PrizeVariant = string;
export type Redemption = {
  id: string;
  /** Required with shippingAddress for a shipped prize. */
  shippingName?: string;
  shippingAddress?: ShippingAddress;
  prizeVariant?: PrizeVariant;
  /** The cost that the user confirmed. Another current cost is refused with cost_changed. */
  expectedCostPoints?: number;
};
export type Passport = {
  stampCount: number;
  /** Active members plus the caller's stamps from former members. */
  breweryCount: number;
  pointsBalance: number;
  /** Newest first. */
  stamps: Stamp[];
  /** Active badges and earned archived ones, by threshold. */
  badges: Badge[];
};
export type Fulfilment = "ship" | "pickup";
export type Prize = {
  id: string;
  title: string;
  description: string;
  costPoints: number;
  stock: number;
  fulfilment: Fulfilment;
  pickupBreweryId?: string;
  pickupBrewery?: PickupBrewery;
  variants: string[];
  photoUrl?: string;
  /** False when archived. */
  active: boolean;
};
export type PrizeList = {
  items: Prize[];
};
export type PrizeTitle = string;
export type PrizeDescription = string;
export type PrizeCost = number;
export type PrizeStock = number;
export type PrizeVariants = PrizeVariant[];
export type NewPrize = {
  /** Makes a retry update the prize that the first attempt created. */
  id?: string;
  title: PrizeTitle;
  description?: PrizeDescription;
  costPoints: PrizeCost;
  stock: PrizeStock;
  fulfilment: Fulfilment;
  /** Required for pickup and ignored for ship. */
  pickupBreweryId?: string;
  variants?: PrizeVariants;
  photoUrl?: MediaUrl;
  /** True when omitted. */
  active?: boolean;
};
export type PrizeChanges = {
  title?: PrizeTitle;
  description?: PrizeDescription;
  costPoints?: PrizeCost;
  stock?: PrizeStock;
  /** The stock that the caller last read. Required with stock. When the two are equal, the
    current stock stays. Otherwise a different current stock is refused with stock_changed.
     */
  expectedStock?: number;
  fulfilment?: Fulfilment;
  pickupBreweryId?: string;
  variants?: PrizeVariants;
  photoUrl?: MediaUrl;
  active?: boolean;
};
export type SavedBrewery = {
  breweryId: string;
};
export type SavedBreweryList = {
  items: SavedBrewery[];
};
export type ImportChange = {
  column: string;
  oldValue: string;
  newValue: string;
};
export type ImportDraft = {
  name: string;
  address: string;
  city: string;
  zip: string;
  description: string;
  isMember: boolean;
  phone?: string;
  websiteUrl?: string;
  region?: Region;
  timeZone?: TimeZone;
  hours?: WeeklyHours;
};
export type ImportRow = {
  rowNumber: number;
  name: string;
  outcome: "new" | "changed" | "unchanged" | "skipped";
  skipReason?: string;
  /** A brewery that the row probably duplicates. */
  similarName?: string;
  warnings: string[];
  changes: ImportChange[];
  draft?: ImportDraft;
};
export type MissingMember = {
  id: string;
  name: string;
  city: string;
};
export type ImportReport = {
  rows: ImportRow[];
  /** Active members without a row. They are left as they are. */
  missingMembers: MissingMember[];
  ignoredColumns: string[];
};
export type MemberListFile = {
  /** CSV or .xlsx, of at most 10 MiB and 20,000 rows. */
  file: Blob;
};
export type ReportName = "breweries" | "orders" | "visits";
export type RecordedFix = {
  lat: Latitude;
  lng: Longitude;
  accuracyM: number;
  isLocationMocked?: boolean;
};
export type StampReviewStatus = "pending" | "approved" | "declined";
export type StampReview = {
  id: string;
  breweryId: string;
  capturedAt: string;
  fix?: RecordedFix;
  message: string;
  status: StampReviewStatus;
  createdAt: string;
};
export type NewStampReview = {
  id: string;
  breweryId: string;
  capturedAt: string;
  /** From the same clock as capturedAt. */
  sentAt?: string;
  fix?: RecordedFix;
  message?: string;
};
export type QueuedStampReview = {
  id: string;
  review: StampReview;
  user: User;
  brewery: Brewery;
  /** The user has earned the stamp since asking. */
  hasStamp: boolean;
  /** The user's approved reviews. */
  approvedCount: number;
  /** The user's declined reviews. */
  declinedCount: number;
};
export type StampReviewDecision = {
  isApproved: boolean;
};
export type SupportTopic = "login" | "points" | "prize" | "other";
export type SupportStatus = "open" | "closed";
export type SupportReply = {
  id: string;
  message: string;
  createdAt: string;
};
export type SupportRequest = {
  id: string;
  /** Absent when sent signed out. */
  userId?: string;
  /** Absent when sent signed out. */
  displayName?: string;
  email: string;
  topic: SupportTopic;
  message: string;
  appVersion: string;
  status: SupportStatus;
  createdAt: string;
  /** Oldest first. */
  replies: SupportReply[];
};
export type SupportMessage = string;
export type NewSupportRequest = {
  id?: string;
  email?: Email;
  topic: SupportTopic;
  message: SupportMessage;
  appVersion: string;
};
export type SupportStatusChange = {
  status: SupportStatus;
};
export type NewSupportReply = {
  id?: string;
  message: SupportMessage;
  closesRequest?: boolean;
};
export type TrailStop = {
  breweryId: string;
  name: string;
  city: string;
  lat: Latitude;
  lng: Longitude;
  isFormerMember: boolean;
};
export type Trail = {
  id: string;
  /** Absent for a featured trail. */
  userId?: string;
  name: string;
  description: string;
  isPublished: boolean;
  /** In travel order. */
  stops: TrailStop[];
  createdAt: string;
  updatedAt: string;
};
export type TrailList = {
  items: Trail[];
};
export type TrailName = string;
export type TrailDescription = string;
export type TrailBreweryIds = string[];
export type NewTrail = {
  id?: string;
  name: TrailName;
  description?: TrailDescription;
  breweryIds?: TrailBreweryIds;
};
export type TrailChanges = {
  name?: TrailName;
  description?: TrailDescription;
  breweryIds?: TrailBreweryIds;
  /** Only a featured trail with at least 2 stops can be published. */
  isPublished?: boolean;
};
export const {
  useGetLivenessQuery,
  useProbeReachabilityMutation,
  useGetReadinessQuery,
  useUpdateMeMutation,
  useDeleteMeMutation,
  useGetMeQuery,
  useChangePasswordMutation,
  useGetReferralsQuery,
  useRequestPasswordResetMutation,
  useConfirmPasswordResetMutation,
  useGetPrivacyNoticeQuery,
  useListAdminBadgesQuery,
  useCreateBadgeMutation,
  useUpdateBadgeMutation,
  useListAdminBreweriesQuery,
  useCreateBreweryMutation,
  useUpdateBreweryMutation,
  useGetAdminSummaryQuery,
  useGetVisitStatisticsQuery,
  useSearchUsersQuery,
  useGetUserRecordQuery,
  useUpdateUserMutation,
  useListUserLedgerEntriesQuery,
  useAdjustPointsMutation,
  useRegisterMutation,
  useLogInMutation,
  useRefreshSessionMutation,
  useLogOutMutation,
  useListBreweriesQuery,
  useGetStaffCodeQuery,
  useReplaceStaffCodeMutation,
  useJoinStaffMutation,
  useUpdateStaffBreweryMutation,
  useCreateCheckInMutation,
  useListCheckInsQuery,
  useAttachCheckInPhotoMutation,
  useDeleteCheckInMutation,
  useLookUpCodeMutation,
  useConfirmCodeMutation,
  useListTodaysConfirmationsQuery,
  useListWaitingPickupsQuery,
  useListDealsQuery,
  useIssueDealCodeMutation,
  useGetDealUseQuery,
  useListAdminDealsQuery,
  useCreateDealMutation,
  useUpdateDealMutation,
  useSetDealArchivedMutation,
  useListEventsQuery,
  useListAdminEventsQuery,
  useCreateEventMutation,
  useUpdateEventMutation,
  useSetEventArchivedMutation,
  useGetLeaderboardQuery,
  useUploadMediaMutation,
  useGetMediaQuery,
  useListNotificationsQuery,
  useMarkNotificationsReadMutation,
  useGetPushSettingsQuery,
  useUpdatePushSettingMutation,
  useRegisterPushTokenMutation,
  useListAdminOrdersQuery,
  useListFlaggedOrdersQuery,
  useShipOrderMutation,
  useRedeemPrizeMutation,
  useListOrdersQuery,
  useCancelOrderMutation,
  useGetPassportQuery,
  useListLedgerEntriesQuery,
  useListPrizesQuery,
  useListAdminPrizesQuery,
  useCreatePrizeMutation,
  useUpdatePrizeMutation,
  useListSavedBreweriesQuery,
  useAddSavedBreweryMutation,
  useRemoveSavedBreweryMutation,
  usePreviewMemberListMutation,
  useImportMemberListMutation,
  useExportReportQuery,
  useRequestStampReviewMutation,
  useListStampReviewsQuery,
  useListStampReviewQueueQuery,
  useDecideStampReviewMutation,
  useCreateSupportRequestMutation,
  useListSupportRequestsQuery,
  useGetSupportRequestQuery,
  useListSupportInboxQuery,
  useSetSupportStatusMutation,
  useCreateSupportReplyMutation,
  useListTrailsQuery,
  useCreateTrailMutation,
  useUpdateTrailMutation,
  useDeleteTrailMutation,
  useListFeaturedTrailsQuery,
  useListAdminFeaturedTrailsQuery,
  useCreateFeaturedTrailMutation,
  useUpdateFeaturedTrailMutation,
  useDeleteFeaturedTrailMutation,
} = injectedRtkApi;
