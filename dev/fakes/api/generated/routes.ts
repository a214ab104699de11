// Code generated from server/api/openapi.yaml by `npm run generate`. DO NOT EDIT.
export const routes = [
  {
    "endpointName": "getLiveness",
    "method": "get",
    "path": "/healthz",
    "requiresToken": false
  },
  {
    "endpointName": "probeReachability",
    "method": "head",
    "path": "/healthz",
    "requiresToken": false
  },
  {
    "endpointName": "getReadiness",
    "method": "get",
    "path": "/readyz",
    "requiresToken": false
  },
  {
    "endpointName": "updateMe",
    "method": "patch",
    "path": "/me",
    "requiresToken": true
  },
  {
    "endpointName": "deleteMe",
    "method": "delete",
    "path": "/me",
    "requiresToken": true
  },
  {
    "endpointName": "getMe",
    "method": "get",
    "path": "/me",
    "requiresToken": true
  },
  {
    "endpointName": "changePassword",
    "method": "put",
    "path": "/me/password",
    "requiresToken": true
  },
  {
    "endpointName": "getReferrals",
    "method": "get",
    "path": "/me/referrals",
    "requiresToken": true
  },
  {
    "endpointName": "requestPasswordReset",
    "method": "post",
    "path": "/auth/reset-request",
    "requiresToken": false
  },
  {
    "endpointName": "confirmPasswordReset",
    "method": "post",
    "path": "/auth/reset-confirm",
    "requiresToken": false
  },
  {
    "endpointName": "getPrivacyNotice",
    "method": "get",
    "path": "/privacy-notice",
    "requiresToken": false
  },
  {
    "endpointName": "listAdminBadges",
    "method": "get",
    "path": "/admin/badges",
    "requiresToken": true
  },
  {
    "endpointName": "createBadge",
    "method": "post",
    "path": "/admin/badges",
    "requiresToken": true
  },
  {
    "endpointName": "updateBadge",
    "method": "patch",
    "path": "/admin/badges/{id}",
    "requiresToken": true
  },
  {
    "endpointName": "listAdminBreweries",
    "method": "get",
    "path": "/admin/breweries",
    "requiresToken": true
  },
  {
    "endpointName": "createBrewery",
    "method": "post",
    "path": "/admin/breweries",
    "requiresToken": true
  },
  {
    "endpointName": "updateBrewery",
    "method": "patch",
    "path": "/admin/breweries/{id}",
    "requiresToken": true
  },
  {
    "endpointName": "getAdminSummary",
    "method": "get",
    "path": "/admin/summary",
    "requiresToken": true
  },
  {
    "endpointName": "getVisitStatistics",
    "method": "get",
    "path": "/admin/visit-statistics",
    "requiresToken": true
  },
  {
    "endpointName": "searchUsers",
    "method": "get",
    "path": "/admin/users",
    "requiresToken": true
  },
  {
    "endpointName": "getUserRecord",
    "method": "get",
    "path": "/admin/users/{id}",
    "requiresToken": true
  },
  {
    "endpointName": "updateUser",
    "method": "patch",
    "path": "/admin/users/{id}",
    "requiresToken": true
  },
  {
    "endpointName": "listUserLedgerEntries",
    "method": "get",
    "path": "/admin/users/{id}/ledger",
    "requiresToken": true
  },
  {
    "endpointName": "adjustPoints",
    "method": "post",
    "path": "/admin/users/{id}/adjustments",
    "requiresToken": true
  },
  {
    "endpointName": "register",
    "method": "post",
    "path": "/auth/register",
    "requiresToken": false
  },
  {
    "endpointName": "logIn",
    "method": "post",
    "path": "/auth/login",
    "requiresToken": false
  },
  {
    "endpointName": "refreshSession",
    "method": "post",
    "path": "/auth/refresh",
    "requiresToken": false
  },
  {
    "endpointName": "logOut",
    "method": "post",
    "path": "/auth/logout",
    "requiresToken": false
  },
  {
    "endpointName": "listBreweries",
    "method": "get",
    "path": "/breweries",
    "requiresToken": true
  },
  {
    "endpointName": "getStaffCode",
    "method": "get",
    "path": "/admin/breweries/{id}/staff-code",
    "requiresToken": true
  },
  {
    "endpointName": "replaceStaffCode",
    "method": "post",
    "path": "/admin/breweries/{id}/staff-code",
    "requiresToken": true
  },
  {
    "endpointName": "joinStaff",
    "method": "post",
    "path": "/staff/join",
    "requiresToken": true
  },
  {
    "endpointName": "updateStaffBrewery",
    "method": "patch",
    "path": "/staff/brewery",
    "requiresToken": true
  },
  {
    "endpointName": "createCheckIn",
    "method": "post",
    "path": "/checkins",
    "requiresToken": true
  },
  {
    "endpointName": "listCheckIns",
    "method": "get",
    "path": "/checkins",
    "requiresToken": true
  },
  {
    "endpointName": "attachCheckInPhoto",
    "method": "patch",
    "path": "/checkins/{id}",
    "requiresToken": true
  },
  {
    "endpointName": "deleteCheckIn",
    "method": "delete",
    "path": "/checkins/{id}",
    "requiresToken": true
  },
  {
    "endpointName": "lookUpCode",
    "method": "post",
    "path": "/confirm/lookup",
    "requiresToken": true
  },
  {
    "endpointName": "confirmCode",
    "method": "post",
    "path": "/confirm",
    "requiresToken": true
  },
  {
    "endpointName": "listTodaysConfirmations",
    "method": "get",
    "path": "/staff/confirmations",
    "requiresToken": true
  },
  {
    "endpointName": "listWaitingPickups",
    "method": "get",
    "path": "/staff/pickups",
    "requiresToken": true
  },
  {
    "endpointName": "listDeals",
    "method": "get",
    "path": "/deals",
    "requiresToken": true
  },
  {
    "endpointName": "issueDealCode",
    "method": "post",
    "path": "/deals/{id}/use",
    "requiresToken": true
  },
  {
    "endpointName": "getDealUse",
    "method": "get",
    "path": "/deal-uses/{id}",
    "requiresToken": true
  },
  {
    "endpointName": "listAdminDeals",
    "method": "get",
    "path": "/admin/deals",
    "requiresToken": true
  },
  {
    "endpointName": "createDeal",
    "method": "post",
    "path": "/admin/deals",
    "requiresToken": true
  },
  {
    "endpointName": "updateDeal",
    "method": "put",
    "path": "/admin/deals/{id}",
    "requiresToken": true
  },
  {
    "endpointName": "setDealArchived",
    "method": "patch",
    "path": "/admin/deals/{id}",
    "requiresToken": true
  },
  {
    "endpointName": "listEvents",
    "method": "get",
    "path": "/events",
    "requiresToken": true
  },
  {
    "endpointName": "listAdminEvents",
    "method": "get",
    "path": "/admin/events",
    "requiresToken": true
  },
  {
    "endpointName": "createEvent",
    "method": "post",
    "path": "/admin/events",
    "requiresToken": true
  },
  {
    "endpointName": "updateEvent",
    "method": "put",
    "path": "/admin/events/{id}",
    "requiresToken": true
  },
  {
    "endpointName": "setEventArchived",
    "method": "patch",
    "path": "/admin/events/{id}",
    "requiresToken": true
  },
  {
    "endpointName": "getLeaderboard",
    "method": "get",
    "path": "/leaderboard",
    "requiresToken": true
  },
  {
    "endpointName": "uploadMedia",
    "method": "post",
    "path": "/media",
    "requiresToken": true
  },
  {
    "endpointName": "getMedia",
    "method": "get",
    "path": "/media/{id}",
    "requiresToken": false
  },
  {
    "endpointName": "listNotifications",
    "method": "get",
    "path": "/notifications",
    "requiresToken": true
  },
  {
    "endpointName": "markNotificationsRead",
    "method": "post",
    "path": "/notifications/read",
    "requiresToken": true
  },
  {
    "endpointName": "getPushSettings",
    "method": "get",
    "path": "/me/push-settings",
    "requiresToken": true
  },
  {
    "endpointName": "updatePushSetting",
    "method": "patch",
    "path": "/me/push-settings",
    "requiresToken": true
  },
  {
    "endpointName": "registerPushToken",
    "method": "put",
    "path": "/me/push-token",
    "requiresToken": true
  },
  {
    "endpointName": "listAdminOrders",
    "method": "get",
    "path": "/admin/orders",
    "requiresToken": true
  },
  {
    "endpointName": "listFlaggedOrders",
    "method": "get",
    "path": "/admin/flagged-orders",
    "requiresToken": true
  },
  {
    "endpointName": "shipOrder",
    "method": "post",
    "path": "/admin/orders/{id}/ship",
    "requiresToken": true
  },
  {
    "endpointName": "redeemPrize",
    "method": "post",
    "path": "/prizes/{id}/redeem",
    "requiresToken": true
  },
  {
    "endpointName": "listOrders",
    "method": "get",
    "path": "/orders",
    "requiresToken": true
  },
  {
    "endpointName": "cancelOrder",
    "method": "post",
    "path": "/orders/{id}/cancel",
    "requiresToken": true
  },
  {
    "endpointName": "getPassport",
    "method": "get",
    "path": "/passport",
    "requiresToken": true
  },
  {
    "endpointName": "listLedgerEntries",
    "method": "get",
    "path": "/ledger",
    "requiresToken": true
  },
  {
    "endpointName": "listPrizes",
    "method": "get",
    "path": "/prizes",
    "requiresToken": true
  },
  {
    "endpointName": "listAdminPrizes",
    "method": "get",
    "path": "/admin/prizes",
    "requiresToken": true
  },
  {
    "endpointName": "createPrize",
    "method": "post",
    "path": "/admin/prizes",
    "requiresToken": true
  },
  {
    "endpointName": "updatePrize",
    "method": "patch",
    "path": "/admin/prizes/{id}",
    "requiresToken": true
  },
  {
    "endpointName": "listSavedBreweries",
    "method": "get",
    "path": "/saved-breweries",
    "requiresToken": true
  },
  {
    "endpointName": "addSavedBrewery",
    "method": "put",
    "path": "/saved-breweries/{id}",
    "requiresToken": true
  },
  {
    "endpointName": "removeSavedBrewery",
    "method": "delete",
    "path": "/saved-breweries/{id}",
    "requiresToken": true
  },
  {
    "endpointName": "previewMemberList",
    "method": "post",
    "path": "/admin/member-list/preview",
    "requiresToken": true
  },
  {
    "endpointName": "importMemberList",
    "method": "post",
    "path": "/admin/member-list/import",
    "requiresToken": true
  },
  {
    "endpointName": "exportReport",
    "method": "get",
    "path": "/admin/exports/{report}",
    "requiresToken": true
  },
  {
    "endpointName": "requestStampReview",
    "method": "post",
    "path": "/stamp-reviews",
    "requiresToken": true
  },
  {
    "endpointName": "listStampReviews",
    "method": "get",
    "path": "/stamp-reviews",
    "requiresToken": true
  },
  {
    "endpointName": "listStampReviewQueue",
    "method": "get",
    "path": "/admin/stamp-reviews",
    "requiresToken": true
  },
  {
    "endpointName": "decideStampReview",
    "method": "post",
    "path": "/admin/stamp-reviews/{id}/decision",
    "requiresToken": true
  },
  {
    "endpointName": "createSupportRequest",
    "method": "post",
    "path": "/support",
    "requiresToken": false
  },
  {
    "endpointName": "listSupportRequests",
    "method": "get",
    "path": "/support",
    "requiresToken": true
  },
  {
    "endpointName": "getSupportRequest",
    "method": "get",
    "path": "/support/{id}",
    "requiresToken": true
  },
  {
    "endpointName": "listSupportInbox",
    "method": "get",
    "path": "/admin/support",
    "requiresToken": true
  },
  {
    "endpointName": "setSupportStatus",
    "method": "patch",
    "path": "/admin/support/{id}",
    "requiresToken": true
  },
  {
    "endpointName": "createSupportReply",
    "method": "post",
    "path": "/admin/support/{id}/replies",
    "requiresToken": true
  },
  {
    "endpointName": "listTrails",
    "method": "get",
    "path": "/trails",
    "requiresToken": true
  },
  {
    "endpointName": "createTrail",
    "method": "post",
    "path": "/trails",
    "requiresToken": true
  },
  {
    "endpointName": "updateTrail",
    "method": "patch",
    "path": "/trails/{id}",
    "requiresToken": true
  },
  {
    "endpointName": "deleteTrail",
    "method": "delete",
    "path": "/trails/{id}",
    "requiresToken": true
  },
  {
    "endpointName": "listFeaturedTrails",
    "method": "get",
    "path": "/featured-trails",
    "requiresToken": true
  },
  {
    "endpointName": "listAdminFeaturedTrails",
    "method": "get",
    "path": "/admin/featured-trails",
    "requiresToken": true
  },
  {
    "endpointName": "createFeaturedTrail",
    "method": "post",
    "path": "/admin/featured-trails",
    "requiresToken": true
  },
  {
    "endpointName": "updateFeaturedTrail",
    "method": "patch",
    "path": "/admin/featured-trails/{id}",
    "requiresToken": true
  },
  {
    "endpointName": "deleteFeaturedTrail",
    "method": "delete",
    "path": "/admin/featured-trails/{id}",
    "requiresToken": true
  }
] as const;
