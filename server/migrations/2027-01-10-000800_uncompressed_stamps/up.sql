-- A stamp is a few kilobytes of coordinates. Compressing it is PostgreSQL's largest single cost
-- in a signature, and every read of the document would decompress it.
ALTER TABLE recipients ALTER COLUMN stamp SET STORAGE EXTERNAL;
