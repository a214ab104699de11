DROP TABLE support_replies, support_requests;
DROP TYPE support_status, support_topic;
