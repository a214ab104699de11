DROP TABLE trail_stops, trails;
