DROP TABLE deal_uses, deals;
