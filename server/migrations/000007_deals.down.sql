DROP VIEW deal_summaries;
DROP TABLE deal_uses, deals;
