DROP TABLE prize_orders, prizes, counter_codes;
DROP TYPE order_status, fulfilment;
