DROP FUNCTION delay_failed_job CASCADE;
