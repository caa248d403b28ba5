//! Fan-out of messages to the WebSockets of one replica.

use std::collections::HashMap;
use std::sync::{Arc, Mutex, MutexGuard, PoisonError};

use tokio::sync::broadcast::{Receiver, Sender};
use uuid::Uuid;

use super::{BusMessage, ServerEvent};

const CHANNEL_CAPACITY: usize = 64;

#[derive(Clone, Default)]
pub struct EventBus {
    senders_by_account: Arc<Mutex<HashMap<Uuid, Sender<BusMessage>>>>,
}

impl EventBus {
    pub(super) fn subscribe(&self, account_id: Uuid) -> Subscription {
        let receiver = self
            .lock_senders()
            .entry(account_id)
            .or_insert_with(|| Sender::new(CHANNEL_CAPACITY))
            .subscribe();
        Subscription {
            receiver,
            _guard: SenderGuard {
                bus: self.clone(),
                account_id,
            },
        }
    }

    pub(super) fn send_to_account(&self, account_id: Uuid, message: BusMessage) {
        if let Some(sender) = self.lock_senders().get(&account_id) {
            sender.send(message).ok();
        }
    }

    pub(super) fn send_to_all_accounts(&self, message: BusMessage) {
        for sender in self.lock_senders().values() {
            sender.send(message).ok();
        }
    }

    fn lock_senders(&self) -> MutexGuard<'_, HashMap<Uuid, Sender<BusMessage>>> {
        self.senders_by_account
            .lock()
            .unwrap_or_else(PoisonError::into_inner)
    }
}

pub(super) struct Subscription {
    // Fields drop in order, and the guard must not count this receiver.
    receiver: Receiver<BusMessage>,
    _guard: SenderGuard,
}

impl Subscription {
    /// Returns `Resync` in place of messages that overflowed the channel.
    pub async fn receive_message(&mut self) -> BusMessage {
        self.receiver
            .recv()
            .await
            .unwrap_or(BusMessage::Event(ServerEvent::Resync))
    }
}

/// Removes the account's sender along with its last receiver.
struct SenderGuard {
    bus: EventBus,
    account_id: Uuid,
}

impl Drop for SenderGuard {
    fn drop(&mut self) {
        let mut senders = self.bus.lock_senders();
        if senders.get(&self.account_id).map(Sender::receiver_count) == Some(0) {
            senders.remove(&self.account_id);
        }
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn sender_is_removed_with_the_last_subscription() {
        let bus = EventBus::default();
        let first = bus.subscribe(Uuid::nil());
        let second = bus.subscribe(Uuid::nil());

        drop(first);
        assert_eq!(bus.lock_senders().len(), 1);
        drop(second);
        assert!(bus.lock_senders().is_empty());
    }

    #[tokio::test]
    async fn overflow_is_reported_as_resync() {
        let bus = EventBus::default();
        let mut subscription = bus.subscribe(Uuid::nil());

        for _ in 0..=CHANNEL_CAPACITY {
            bus.send_to_account(Uuid::nil(), BusMessage::Event(ServerEvent::AccountChanged));
        }

        assert_eq!(
            subscription.receive_message().await,
            BusMessage::Event(ServerEvent::Resync)
        );
    }
}
