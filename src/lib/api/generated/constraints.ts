// Code generated from server/api/openapi.yaml by `npm run generate`. DO NOT EDIT.
export const constraints = {
  "ErrorBody": {
    "code": {
      "enum": [
        "validation_failed",
        "invalid_access_token",
        "forbidden",
        "not_found",
        "method_not_allowed",
        "body_too_large",
        "body_incomplete",
        "rate_limited",
        "service_unavailable",
        "internal_error",
        "last_admin",
        "wrong_reset_code",
        "reset_code_expired",
        "wrong_password",
        "unknown_email",
        "email_taken",
        "invalid_refresh_token",
        "unknown_staff_code",
        "already_admin",
        "distance_exceeded",
        "already_checked_in",
        "low_accuracy",
        "check_in_expired",
        "brewery_unavailable",
        "code_unknown",
        "code_expired",
        "code_already_used",
        "code_cancelled",
        "code_wrong_brewery",
        "deal_unavailable",
        "deal_limit_reached",
        "unsupported_image",
        "image_too_large",
        "media_unavailable",
        "insufficient_points",
        "out_of_stock",
        "prize_unavailable",
        "cost_changed",
        "order_closed",
        "stock_changed",
        "unreadable_file",
        "missing_header",
        "already_stamped",
        "review_limit_reached",
        "review_already_decided",
        "trail_limit_reached",
        "too_few_stops"
      ]
    }
  },
  "ErrorCode": {
    "enum": [
      "validation_failed",
      "invalid_access_token",
      "forbidden",
      "not_found",
      "method_not_allowed",
      "body_too_large",
      "body_incomplete",
      "rate_limited",
      "service_unavailable",
      "internal_error",
      "last_admin",
      "wrong_reset_code",
      "reset_code_expired",
      "wrong_password",
      "unknown_email",
      "email_taken",
      "invalid_refresh_token",
      "unknown_staff_code",
      "already_admin",
      "distance_exceeded",
      "already_checked_in",
      "low_accuracy",
      "check_in_expired",
      "brewery_unavailable",
      "code_unknown",
      "code_expired",
      "code_already_used",
      "code_cancelled",
      "code_wrong_brewery",
      "deal_unavailable",
      "deal_limit_reached",
      "unsupported_image",
      "image_too_large",
      "media_unavailable",
      "insufficient_points",
      "out_of_stock",
      "prize_unavailable",
      "cost_changed",
      "order_closed",
      "stock_changed",
      "unreadable_file",
      "missing_header",
      "already_stamped",
      "review_limit_reached",
      "review_already_decided",
      "trail_limit_reached",
      "too_few_stops"
    ]
  },
  "Latitude": {
    "minimum": -90,
    "maximum": 90
  },
  "Longitude": {
    "minimum": -180,
    "maximum": 180
  },
  "Region": {
    "enum": [
      "North Texas",
      "Central Texas",
      "Hill Country",
      "Gulf Coast",
      "East Texas",
      "South Texas",
      "West Texas",
      "Panhandle"
    ]
  },
  "TimeZone": {
    "enum": [
      "America/Chicago",
      "America/Denver"
    ],
    "x-mountain-time-longitude": -104.92
  },
  "WebUrl": {
    "maxLength": 500,
    "pattern": "^([hH][tT][tT][pP][sS]?://[^\\s/?#]+\\S*)?$",
    "x-error-message": "Enter a link that starts with https://"
  },
  "ProfileChanges": {
    "displayName": {
      "minLength": 2,
      "maxLength": 30,
      "pattern": "^\\s*\\S[^\\r\\n]*\\S\\s*$",
      "x-error-message": "Use 2 to 30 characters"
    },
    "avatarUrl": {
      "maxLength": 500
    }
  },
  "CurrentPassword": {
    "minLength": 1,
    "maxLength": 1024
  },
  "AccountDeletion": {
    "password": {
      "minLength": 1,
      "maxLength": 1024
    }
  },
  "PasswordChange": {
    "currentPassword": {
      "minLength": 1,
      "maxLength": 1024
    },
    "newPassword": {
      "minLength": 8,
      "maxLength": 72
    }
  },
  "PasswordResetRequest": {
    "email": {
      "maxLength": 254,
      "pattern": "^\\s*[^\\s@<>,;\"]+@[^\\s@<>,;\".]+(\\.[^\\s@<>,;\".]+)+\\s*$",
      "x-error-message": "Enter an email address like name@example.com"
    }
  },
  "PasswordResetConfirmation": {
    "email": {
      "maxLength": 254,
      "pattern": "^\\s*[^\\s@<>,;\"]+@[^\\s@<>,;\".]+(\\.[^\\s@<>,;\".]+)+\\s*$",
      "x-error-message": "Enter an email address like name@example.com"
    },
    "code": {
      "minLength": 1,
      "maxLength": 32
    },
    "password": {
      "minLength": 8,
      "maxLength": 72
    }
  },
  "BadgeName": {
    "minLength": 1,
    "maxLength": 40
  },
  "BadgeDescription": {
    "maxLength": 280
  },
  "BadgeThreshold": {
    "minimum": 1,
    "maximum": 9999
  },
  "NewBadge": {
    "name": {
      "minLength": 1,
      "maxLength": 40
    },
    "description": {
      "maxLength": 280
    },
    "threshold": {
      "minimum": 1,
      "maximum": 9999
    },
    "iconUrl": {
      "maxLength": 500
    }
  },
  "BadgeChanges": {
    "name": {
      "minLength": 1,
      "maxLength": 40
    },
    "description": {
      "maxLength": 280
    },
    "threshold": {
      "minimum": 1,
      "maximum": 9999
    },
    "iconUrl": {
      "maxLength": 500
    }
  },
  "BreweryName": {
    "minLength": 1,
    "maxLength": 120
  },
  "BreweryAddress": {
    "maxLength": 200
  },
  "BreweryCity": {
    "minLength": 1,
    "maxLength": 80
  },
  "BreweryZip": {
    "maxLength": 5,
    "pattern": "^([0-9]{5})?$",
    "x-error-message": "Enter a 5-digit ZIP code"
  },
  "BreweryDescription": {
    "maxLength": 2000
  },
  "BreweryPhone": {
    "maxLength": 40
  },
  "NewBrewery": {
    "name": {
      "minLength": 1,
      "maxLength": 120
    },
    "address": {
      "maxLength": 200
    },
    "city": {
      "minLength": 1,
      "maxLength": 80
    },
    "zip": {
      "maxLength": 5,
      "pattern": "^([0-9]{5})?$",
      "x-error-message": "Enter a 5-digit ZIP code"
    },
    "lat": {
      "minimum": -90,
      "maximum": 90
    },
    "lng": {
      "minimum": -180,
      "maximum": 180
    },
    "region": {
      "enum": [
        "North Texas",
        "Central Texas",
        "Hill Country",
        "Gulf Coast",
        "East Texas",
        "South Texas",
        "West Texas",
        "Panhandle"
      ]
    },
    "timeZone": {
      "enum": [
        "America/Chicago",
        "America/Denver"
      ],
      "x-mountain-time-longitude": -104.92
    },
    "description": {
      "maxLength": 2000
    },
    "phone": {
      "maxLength": 40
    },
    "websiteUrl": {
      "maxLength": 500,
      "pattern": "^([hH][tT][tT][pP][sS]?://[^\\s/?#]+\\S*)?$",
      "x-error-message": "Enter a link that starts with https://"
    },
    "photoUrl": {
      "maxLength": 500
    }
  },
  "BreweryChanges": {
    "name": {
      "minLength": 1,
      "maxLength": 120
    },
    "address": {
      "maxLength": 200
    },
    "city": {
      "minLength": 1,
      "maxLength": 80
    },
    "zip": {
      "maxLength": 5,
      "pattern": "^([0-9]{5})?$",
      "x-error-message": "Enter a 5-digit ZIP code"
    },
    "lat": {
      "minimum": -90,
      "maximum": 90
    },
    "lng": {
      "minimum": -180,
      "maximum": 180
    },
    "region": {
      "enum": [
        "North Texas",
        "Central Texas",
        "Hill Country",
        "Gulf Coast",
        "East Texas",
        "South Texas",
        "West Texas",
        "Panhandle"
      ]
    },
    "timeZone": {
      "enum": [
        "America/Chicago",
        "America/Denver"
      ],
      "x-mountain-time-longitude": -104.92
    },
    "description": {
      "maxLength": 2000
    },
    "phone": {
      "maxLength": 40
    },
    "websiteUrl": {
      "maxLength": 500,
      "pattern": "^([hH][tT][tT][pP][sS]?://[^\\s/?#]+\\S*)?$",
      "x-error-message": "Enter a link that starts with https://"
    },
    "photoUrl": {
      "maxLength": 500
    }
  },
  "UserChanges": {
    "role": {
      "enum": [
        "visitor",
        "staff",
        "admin"
      ]
    }
  },
  "PointsAdjustment": {
    "delta": {
      "minimum": -100000,
      "maximum": 100000
    },
    "note": {
      "minLength": 1,
      "maxLength": 200
    }
  },
  "Email": {
    "maxLength": 254,
    "pattern": "^\\s*[^\\s@<>,;\"]+@[^\\s@<>,;\".]+(\\.[^\\s@<>,;\".]+)+\\s*$",
    "x-error-message": "Enter an email address like name@example.com"
  },
  "NewPassword": {
    "minLength": 8,
    "maxLength": 72
  },
  "DisplayName": {
    "minLength": 2,
    "maxLength": 30,
    "pattern": "^\\s*\\S[^\\r\\n]*\\S\\s*$",
    "x-error-message": "Use 2 to 30 characters"
  },
  "Role": {
    "enum": [
      "visitor",
      "staff",
      "admin"
    ]
  },
  "Registration": {
    "email": {
      "maxLength": 254,
      "pattern": "^\\s*[^\\s@<>,;\"]+@[^\\s@<>,;\".]+(\\.[^\\s@<>,;\".]+)+\\s*$",
      "x-error-message": "Enter an email address like name@example.com"
    },
    "password": {
      "minLength": 8,
      "maxLength": 72
    },
    "displayName": {
      "minLength": 2,
      "maxLength": 30,
      "pattern": "^\\s*\\S[^\\r\\n]*\\S\\s*$",
      "x-error-message": "Use 2 to 30 characters"
    },
    "referralCode": {
      "maxLength": 32
    }
  },
  "Credentials": {
    "email": {
      "maxLength": 254,
      "pattern": "^\\s*[^\\s@<>,;\"]+@[^\\s@<>,;\".]+(\\.[^\\s@<>,;\".]+)+\\s*$",
      "x-error-message": "Enter an email address like name@example.com"
    },
    "password": {
      "minLength": 1,
      "maxLength": 1024
    }
  },
  "SessionReference": {
    "refreshToken": {
      "maxLength": 200
    }
  },
  "User": {
    "role": {
      "enum": [
        "visitor",
        "staff",
        "admin"
      ]
    }
  },
  "Brewery": {
    "lat": {
      "minimum": -90,
      "maximum": 90
    },
    "lng": {
      "minimum": -180,
      "maximum": 180
    },
    "region": {
      "enum": [
        "North Texas",
        "Central Texas",
        "Hill Country",
        "Gulf Coast",
        "East Texas",
        "South Texas",
        "West Texas",
        "Panhandle"
      ]
    },
    "timeZone": {
      "enum": [
        "America/Chicago",
        "America/Denver"
      ],
      "x-mountain-time-longitude": -104.92
    }
  },
  "WeeklyHours": {
    "mon": {
      "maxItems": 4
    },
    "tue": {
      "maxItems": 4
    },
    "wed": {
      "maxItems": 4
    },
    "thu": {
      "maxItems": 4
    },
    "fri": {
      "maxItems": 4
    },
    "sat": {
      "maxItems": 4
    },
    "sun": {
      "maxItems": 4
    }
  },
  "DailyHours": {
    "maxItems": 4
  },
  "HoursRange": {
    "open": {
      "pattern": "^([01][0-9]|2[0-3]):[0-5][0-9]$",
      "x-error-message": "Enter a time from 00:00 to 23:59"
    },
    "close": {
      "pattern": "^([01][0-9]|2[0-3]):[0-5][0-9]$",
      "x-error-message": "Enter a time from 00:00 to 23:59"
    }
  },
  "TimeOfDay": {
    "pattern": "^([01][0-9]|2[0-3]):[0-5][0-9]$",
    "x-error-message": "Enter a time from 00:00 to 23:59"
  },
  "StaffJoinRequest": {
    "code": {
      "minLength": 1,
      "maxLength": 40
    }
  },
  "StaffBreweryChanges": {
    "description": {
      "maxLength": 2000
    },
    "photoUrl": {
      "maxLength": 500
    }
  },
  "CheckInNote": {
    "maxLength": 280
  },
  "NewCheckIn": {
    "lat": {
      "minimum": -90,
      "maximum": 90
    },
    "lng": {
      "minimum": -180,
      "maximum": 180
    },
    "accuracyM": {
      "minimum": 0
    },
    "note": {
      "maxLength": 280
    }
  },
  "CheckIn": {
    "lat": {
      "minimum": -90,
      "maximum": 90
    },
    "lng": {
      "minimum": -180,
      "maximum": 180
    }
  },
  "CheckInPhoto": {
    "photoUrl": {
      "maxLength": 500
    }
  },
  "TypedCode": {
    "minLength": 1,
    "maxLength": 40
  },
  "CodeKind": {
    "enum": [
      "deal",
      "prize"
    ]
  },
  "CodeLookup": {
    "code": {
      "minLength": 1,
      "maxLength": 40
    }
  },
  "CodeConfirmation": {
    "code": {
      "minLength": 1,
      "maxLength": 40
    }
  },
  "CodeDetails": {
    "kind": {
      "enum": [
        "deal",
        "prize"
      ]
    }
  },
  "CounterEntry": {
    "kind": {
      "enum": [
        "deal",
        "prize"
      ]
    }
  },
  "DealInput": {
    "title": {
      "minLength": 1,
      "maxLength": 80
    },
    "terms": {
      "maxLength": 500
    },
    "perUserLimit": {
      "minimum": 1,
      "maximum": 1000
    }
  },
  "Deal": {
    "timeZone": {
      "enum": [
        "America/Chicago",
        "America/Denver"
      ],
      "x-mountain-time-longitude": -104.92
    }
  },
  "DealUse": {
    "status": {
      "enum": [
        "issued",
        "confirmed",
        "expired"
      ]
    }
  },
  "EventKind": {
    "enum": [
      "festival",
      "brewery"
    ]
  },
  "EventInput": {
    "title": {
      "minLength": 1,
      "maxLength": 100
    },
    "description": {
      "maxLength": 2000
    },
    "kind": {
      "enum": [
        "festival",
        "brewery"
      ]
    },
    "venue": {
      "minLength": 1,
      "maxLength": 200
    },
    "lat": {
      "minimum": -90,
      "maximum": 90
    },
    "lng": {
      "minimum": -180,
      "maximum": 180
    },
    "region": {
      "enum": [
        "North Texas",
        "Central Texas",
        "Hill Country",
        "Gulf Coast",
        "East Texas",
        "South Texas",
        "West Texas",
        "Panhandle"
      ]
    },
    "timeZone": {
      "enum": [
        "America/Chicago",
        "America/Denver"
      ],
      "x-mountain-time-longitude": -104.92
    },
    "ticketUrl": {
      "maxLength": 500,
      "pattern": "^([hH][tT][tT][pP][sS]?://[^\\s/?#]+\\S*)?$",
      "x-error-message": "Enter a link that starts with https://"
    },
    "photoUrl": {
      "maxLength": 500
    }
  },
  "Event": {
    "kind": {
      "enum": [
        "festival",
        "brewery"
      ]
    },
    "lat": {
      "minimum": -90,
      "maximum": 90
    },
    "lng": {
      "minimum": -180,
      "maximum": 180
    },
    "region": {
      "enum": [
        "North Texas",
        "Central Texas",
        "Hill Country",
        "Gulf Coast",
        "East Texas",
        "South Texas",
        "West Texas",
        "Panhandle"
      ]
    },
    "timeZone": {
      "enum": [
        "America/Chicago",
        "America/Denver"
      ],
      "x-mountain-time-longitude": -104.92
    }
  },
  "LeaderboardPeriod": {
    "enum": [
      "month",
      "all"
    ]
  },
  "MediaUrl": {
    "maxLength": 500
  },
  "NotificationKind": {
    "enum": [
      "referral",
      "order",
      "support",
      "deal",
      "event",
      "stampReview"
    ]
  },
  "Notification": {
    "kind": {
      "enum": [
        "referral",
        "order",
        "support",
        "deal",
        "event",
        "stampReview"
      ]
    }
  },
  "LiveMessage": {
    "type": {
      "enum": [
        "ready",
        "invalidate",
        "notification"
      ]
    }
  },
  "Shipment": {
    "trackingNumber": {
      "maxLength": 60
    }
  },
  "ActivityFlag": {
    "enum": [
      "mockedLocation",
      "impossibleTravel",
      "deletedReferrals"
    ]
  },
  "OrderStatus": {
    "enum": [
      "pending",
      "shipped",
      "pickupReady",
      "collected",
      "cancelled"
    ]
  },
  "ShippingAddress": {
    "line1": {
      "minLength": 1,
      "maxLength": 100
    },
    "line2": {
      "maxLength": 100
    },
    "city": {
      "minLength": 1,
      "maxLength": 80
    },
    "state": {
      "minLength": 1,
      "maxLength": 40
    },
    "zip": {
      "maxLength": 16,
      "pattern": "^\\s*[0-9]{5}([- ]?[0-9]{4}|-)?\\s*$",
      "x-error-message": "Enter a ZIP code like 78701"
    }
  },
  "Redemption": {
    "shippingName": {
      "maxLength": 80
    },
    "prizeVariant": {
      "maxLength": 30
    },
    "expectedCostPoints": {
      "minimum": 1,
      "maximum": 1000000
    }
  },
  "PrizeOrder": {
    "status": {
      "enum": [
        "pending",
        "shipped",
        "pickupReady",
        "collected",
        "cancelled"
      ]
    }
  },
  "Stamp": {
    "region": {
      "enum": [
        "North Texas",
        "Central Texas",
        "Hill Country",
        "Gulf Coast",
        "East Texas",
        "South Texas",
        "West Texas",
        "Panhandle"
      ]
    },
    "timeZone": {
      "enum": [
        "America/Chicago",
        "America/Denver"
      ],
      "x-mountain-time-longitude": -104.92
    }
  },
  "LedgerReason": {
    "enum": [
      "stamp",
      "badge",
      "referral",
      "redeem",
      "refund",
      "adjust"
    ]
  },
  "LedgerEntry": {
    "reason": {
      "enum": [
        "stamp",
        "badge",
        "referral",
        "redeem",
        "refund",
        "adjust"
      ]
    }
  },
  "Fulfilment": {
    "enum": [
      "ship",
      "pickup"
    ]
  },
  "PrizeTitle": {
    "minLength": 1,
    "maxLength": 80
  },
  "PrizeDescription": {
    "maxLength": 500
  },
  "PrizeCost": {
    "minimum": 1,
    "maximum": 1000000
  },
  "PrizeStock": {
    "minimum": 0,
    "maximum": 1000000
  },
  "PrizeVariant": {
    "maxLength": 30
  },
  "PrizeVariants": {
    "maxItems": 20,
    "x-error-message": "List at most 20 options"
  },
  "PickupBrewery": {
    "lat": {
      "minimum": -90,
      "maximum": 90
    },
    "lng": {
      "minimum": -180,
      "maximum": 180
    }
  },
  "Prize": {
    "fulfilment": {
      "enum": [
        "ship",
        "pickup"
      ]
    }
  },
  "NewPrize": {
    "title": {
      "minLength": 1,
      "maxLength": 80
    },
    "description": {
      "maxLength": 500
    },
    "costPoints": {
      "minimum": 1,
      "maximum": 1000000
    },
    "stock": {
      "minimum": 0,
      "maximum": 1000000
    },
    "fulfilment": {
      "enum": [
        "ship",
        "pickup"
      ]
    },
    "variants": {
      "maxItems": 20,
      "x-error-message": "List at most 20 options"
    },
    "photoUrl": {
      "maxLength": 500
    }
  },
  "PrizeChanges": {
    "title": {
      "minLength": 1,
      "maxLength": 80
    },
    "description": {
      "maxLength": 500
    },
    "costPoints": {
      "minimum": 1,
      "maximum": 1000000
    },
    "stock": {
      "minimum": 0,
      "maximum": 1000000
    },
    "expectedStock": {
      "minimum": 0,
      "maximum": 2147483647
    },
    "fulfilment": {
      "enum": [
        "ship",
        "pickup"
      ]
    },
    "variants": {
      "maxItems": 20,
      "x-error-message": "List at most 20 options"
    },
    "photoUrl": {
      "maxLength": 500
    }
  },
  "ReportName": {
    "enum": [
      "breweries",
      "orders",
      "visits"
    ]
  },
  "ImportRow": {
    "outcome": {
      "enum": [
        "new",
        "changed",
        "unchanged",
        "skipped"
      ]
    }
  },
  "ImportDraft": {
    "region": {
      "enum": [
        "North Texas",
        "Central Texas",
        "Hill Country",
        "Gulf Coast",
        "East Texas",
        "South Texas",
        "West Texas",
        "Panhandle"
      ]
    },
    "timeZone": {
      "enum": [
        "America/Chicago",
        "America/Denver"
      ],
      "x-mountain-time-longitude": -104.92
    }
  },
  "StampReviewStatus": {
    "enum": [
      "pending",
      "approved",
      "declined"
    ]
  },
  "RecordedFix": {
    "lat": {
      "minimum": -90,
      "maximum": 90
    },
    "lng": {
      "minimum": -180,
      "maximum": 180
    },
    "accuracyM": {
      "minimum": 0,
      "maximum": 40000000
    }
  },
  "NewStampReview": {
    "message": {
      "maxLength": 280
    }
  },
  "StampReview": {
    "status": {
      "enum": [
        "pending",
        "approved",
        "declined"
      ]
    }
  },
  "SupportTopic": {
    "enum": [
      "login",
      "points",
      "prize",
      "other"
    ]
  },
  "SupportStatus": {
    "enum": [
      "open",
      "closed"
    ]
  },
  "SupportMessage": {
    "minLength": 1,
    "maxLength": 4000
  },
  "NewSupportRequest": {
    "email": {
      "maxLength": 254,
      "pattern": "^\\s*[^\\s@<>,;\"]+@[^\\s@<>,;\".]+(\\.[^\\s@<>,;\".]+)+\\s*$",
      "x-error-message": "Enter an email address like name@example.com"
    },
    "topic": {
      "enum": [
        "login",
        "points",
        "prize",
        "other"
      ]
    },
    "message": {
      "minLength": 1,
      "maxLength": 4000
    },
    "appVersion": {
      "maxLength": 100
    }
  },
  "NewSupportReply": {
    "message": {
      "minLength": 1,
      "maxLength": 4000
    }
  },
  "SupportStatusChange": {
    "status": {
      "enum": [
        "open",
        "closed"
      ]
    }
  },
  "SupportRequest": {
    "topic": {
      "enum": [
        "login",
        "points",
        "prize",
        "other"
      ]
    },
    "status": {
      "enum": [
        "open",
        "closed"
      ]
    }
  },
  "TrailName": {
    "minLength": 1,
    "maxLength": 40
  },
  "TrailDescription": {
    "maxLength": 280
  },
  "TrailBreweryIds": {
    "maxItems": 50,
    "x-error-message": "A trail holds up to 50 stops"
  },
  "NewTrail": {
    "name": {
      "minLength": 1,
      "maxLength": 40
    },
    "description": {
      "maxLength": 280
    },
    "breweryIds": {
      "maxItems": 50,
      "x-error-message": "A trail holds up to 50 stops"
    }
  },
  "TrailChanges": {
    "name": {
      "minLength": 1,
      "maxLength": 40
    },
    "description": {
      "maxLength": 280
    },
    "breweryIds": {
      "maxItems": 50,
      "x-error-message": "A trail holds up to 50 stops"
    }
  },
  "TrailStop": {
    "lat": {
      "minimum": -90,
      "maximum": 90
    },
    "lng": {
      "minimum": -180,
      "maximum": 180
    }
  },
  "TrailList": {
    "items": {
      "maxItems": 30
    }
  }
} as const;
