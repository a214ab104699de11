DROP TABLE password_resets, sessions, saved_breweries, staff_codes, directory_version, breweries, media, users CASCADE;
DROP FUNCTION replace_directory_version;
DROP TYPE user_role, region;
