//! Runs CPU-bound work off the request workers, behind a bounded queue.

use std::sync::Arc;

use tokio::sync::Semaphore;

use crate::error::{AppError, AppResult, CommonRefusal};

/// Tasks that may wait for a thread before further ones are refused.
const MAX_QUEUED_TASK_COUNT: usize = 128;

#[derive(Clone)]
pub struct CpuPool {
    admitted: Arc<Semaphore>,
    running: Arc<Semaphore>,
}

impl Default for CpuPool {
    /// Creates a pool with one thread per core.
    fn default() -> Self {
        let core_count = std::thread::available_parallelism().map_or(1, usize::from);
        Self::new(core_count, MAX_QUEUED_TASK_COUNT)
    }
}

impl CpuPool {
    pub fn new(thread_count: usize, max_queued_task_count: usize) -> Self {
        Self {
            admitted: Arc::new(Semaphore::new(thread_count + max_queued_task_count)),
            running: Arc::new(Semaphore::new(thread_count)),
        }
    }

    /// Runs `task` on a blocking thread. Refuses with `server_busy` when the queue is full.
    pub async fn run<T: Send + 'static>(
        &self,
        task: impl FnOnce() -> T + Send + 'static,
    ) -> AppResult<T> {
        let admitted =
            self.admitted.clone().try_acquire_owned().map_err(|_| CommonRefusal::ServerBusy)?;
        let running = self.running.clone().acquire_owned().await.map_err(AppError::internal)?;
        // The thread owns the permits, because it keeps running if the request is cancelled.
        tokio::task::spawn_blocking(move || {
            let _permits = (admitted, running);
            task()
        })
        .await
        .map_err(AppError::internal)
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[tokio::test]
    async fn refuses_a_task_when_the_queue_is_full() {
        let pool = CpuPool::new(1, 0);
        let (sender, receiver) = std::sync::mpsc::channel();
        let blocked_task = pool.run(move || receiver.recv());
        let second_task = async {
            let result = pool.run(|| ()).await;
            sender.send(()).unwrap();
            result
        };

        let (_, result) = tokio::join!(biased; blocked_task, second_task);

        assert_eq!(result.unwrap_err().code(), Some("server_busy"));
    }
}
