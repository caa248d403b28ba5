//! Sends sign-in codes over SMTP.
//!
//! A code is sent within its request and not by a job. So it is never stored in the clear, and the
//! driver is told when the relay is down.

use std::time::Duration;

use anyhow::{Context, anyhow};
use lettre::message::Mailbox;
use lettre::message::header::ContentType;
use lettre::transport::smtp;
use lettre::{Address, AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};
use rand::distr::{Alphabetic, SampleString};

use crate::config::Config;

/// Covers both attempts, within the app's 10 s timeout. lettre's own covers only connecting.
const SEND_TIMEOUT: Duration = Duration::from_secs(8);
const RETRY_DELAY: Duration = Duration::from_millis(500);
const MESSAGE_ID_LENGTH: usize = 24;

pub struct Mailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    sender: Mailbox,
}

impl Mailer {
    pub fn new(config: &Config) -> anyhow::Result<Self> {
        Ok(Self {
            transport: AsyncSmtpTransport::<Tokio1Executor>::from_url(config.smtp_url.as_str())?
                .build(),
            sender: config.mail_from.clone(),
        })
    }

    pub(super) async fn send_code(&self, recipient: Address, code: &str) -> anyhow::Result<()> {
        let message = self.build_message(recipient, code)?;
        tokio::time::timeout(SEND_TIMEOUT, self.send_with_retry(message))
            .await
            .with_context(|| format!("SMTP exchange timed out: timeout={SEND_TIMEOUT:?}"))?
            .map_err(redact_reply_text)
    }

    fn build_message(&self, recipient: Address, code: &str) -> anyhow::Result<Message> {
        let unique_part = Alphabetic.sample_string(&mut rand::rng(), MESSAGE_ID_LENGTH);
        let message_id = format!("<{unique_part}@{}>", self.sender.email.domain());
        Ok(Message::builder()
            .from(self.sender.clone())
            .to(recipient.into())
            .message_id(Some(message_id))
            .subject(format!("{code} is your Pullthru sign-in code"))
            .header(ContentType::TEXT_PLAIN)
            .body(format!(
                "Your Pullthru sign-in code is:\n\n{code}\n\n\
                 It works once, for the next 10 minutes.\n\
                 If you didn't ask for it, you can ignore this email.\n"
            ))?)
    }

    async fn send_with_retry(&self, message: Message) -> Result<(), smtp::Error> {
        match self.transport.send(message.clone()).await {
            Err(error) if !error.is_permanent() => {
                tokio::time::sleep(RETRY_DELAY).await;
                self.transport.send(message).await.map(drop)
            }
            result => result.map(drop),
        }
    }
}

/// A relay's reply can quote the recipient or the subject, which has the code.
fn redact_reply_text(error: smtp::Error) -> anyhow::Error {
    match error.status() {
        Some(reply_code) => anyhow!("SMTP relay refused the message: reply_code={reply_code}"),
        None if error.is_response() => anyhow!("SMTP relay sent a malformed reply"),
        None => error.into(),
    }
}
