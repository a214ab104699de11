-- Every column that refers to media. The sweep deletes the images that are absent from this view.
CREATE VIEW media_references AS
    SELECT photo_media_id AS media_id FROM check_ins
    UNION ALL SELECT avatar_media_id FROM users
    UNION ALL SELECT photo_media_id FROM breweries
    UNION ALL SELECT photo_media_id FROM events
    UNION ALL SELECT photo_media_id FROM prizes
    UNION ALL SELECT icon_media_id FROM badges;
