// Code generated from server/api/openapi.yaml by `npm run generate`. DO NOT EDIT.
export const offlineQueries = [
  {
    "endpointName": "getMe",
    "hasParameters": false
  },
  {
    "endpointName": "getReferrals",
    "hasParameters": false
  },
  {
    "endpointName": "listBreweries",
    "hasParameters": false
  },
  {
    "endpointName": "listCheckIns",
    "hasParameters": true
  },
  {
    "endpointName": "listDeals",
    "hasParameters": false
  },
  {
    "endpointName": "listEvents",
    "hasParameters": false
  },
  {
    "endpointName": "listNotifications",
    "hasParameters": true
  },
  {
    "endpointName": "getPushSettings",
    "hasParameters": false
  },
  {
    "endpointName": "listOrders",
    "hasParameters": false
  },
  {
    "endpointName": "getPassport",
    "hasParameters": false
  },
  {
    "endpointName": "listPrizes",
    "hasParameters": false
  },
  {
    "endpointName": "listSavedBreweries",
    "hasParameters": false
  },
  {
    "endpointName": "listStampReviews",
    "hasParameters": false
  },
  {
    "endpointName": "listTrails",
    "hasParameters": false
  },
  {
    "endpointName": "listFeaturedTrails",
    "hasParameters": false
  }
] as const;
