DROP TABLE stamp_reviews;
DROP TYPE stamp_review_status;
