-- apalis retries a failed job at once. This delays each retry: 2 s, 4 s, 8 s, up to an hour.
CREATE FUNCTION delay_failed_job() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    NEW.run_at = now() + make_interval(secs => least(power(2, least(NEW.attempts, 12)), 3600));
    RETURN NEW;
END;
$$;

CREATE TRIGGER delay_failed_job BEFORE UPDATE ON apalis.jobs
    FOR EACH ROW WHEN (NEW.status = 'Failed' AND OLD.status <> 'Failed')
    EXECUTE FUNCTION delay_failed_job();
