//! One-time sign-in codes.

use std::time::Duration;

use lettre::Address;
use sqlx::{PgConnection, PgPool};
use subtle::ConstantTimeEq;

use super::keyed_hash::compute_keyed_hash;
use super::limits::SignInLimit;
use crate::config::Config;
use crate::http::{ApiError, ApiResult};

pub const MAX_ATTEMPTS_PER_CODE: i32 = 5;
const CODE_DIGIT_COUNT: usize = 6;
const CODE_LIFETIME: Duration = Duration::from_mins(10);

pub enum CodeRejection {
    Wrong,
    /// Also a code that was never sent, is used, or has no attempts left.
    Expired,
}

impl From<CodeRejection> for ApiError {
    fn from(rejection: CodeRejection) -> Self {
        let (code, message) = match rejection {
            CodeRejection::Wrong => (
                "wrong_code",
                "That code isn't right. Check your latest email.",
            ),
            CodeRejection::Expired => (
                "expired_code",
                "That code no longer works. Ask for a new one.",
            ),
        };
        Self::unprocessable(code, message).with_field_error("code", message)
    }
}

/// Removes the spaces and hyphens of a typed or pasted code.
pub fn parse_code(text: &str) -> ApiResult<String> {
    let code = text.replace(
        |character: char| character.is_whitespace() || character == '-',
        "",
    );
    if code.len() != CODE_DIGIT_COUNT || !code.bytes().all(|byte| byte.is_ascii_digit()) {
        return Err(ApiError::invalid_field(
            "code",
            "Enter the 6-digit code from the email.",
        ));
    }
    Ok(code)
}

/// Replaces the address's code with a new one, and returns it.
pub async fn issue_code(pool: &PgPool, config: &Config, email: &Address) -> sqlx::Result<String> {
    let code: String = (0..CODE_DIGIT_COUNT)
        .map(|_| rand::random_range('0'..='9'))
        .collect();
    sqlx::query!(
        "insert into sign_in_codes (email_hash, code_hash, expires_at)
         values ($1, $2, now() + make_interval(secs => $3))
         on conflict (email_hash) do update
         set code_hash = excluded.code_hash, expires_at = excluded.expires_at, attempt_count = 0",
        hash_email(config, email),
        hash_code(config, email, &code),
        CODE_LIFETIME.as_secs_f64(),
    )
    .execute(pool)
    .await?;
    Ok(code)
}

/// Uses one attempt, and consumes the code if it is right. The caller must commit its transaction
/// after a rejection too. Until then, the code's row lock makes concurrent attempts wait.
pub async fn redeem_code(
    connection: &mut PgConnection,
    config: &Config,
    email: &Address,
    code: &str,
) -> ApiResult<Result<(), CodeRejection>> {
    let stored_hash = sqlx::query_scalar!(
        "update sign_in_codes set attempt_count = attempt_count + 1
         where email_hash = $1 and expires_at > now() and attempt_count < $2
         returning code_hash",
        hash_email(config, email),
        MAX_ATTEMPTS_PER_CODE,
    )
    .fetch_optional(&mut *connection)
    .await?;
    let Some(stored_hash) = stored_hash else {
        return Ok(Err(CodeRejection::Expired));
    };

    // Counted before the comparison, so that the right code is refused too past the limit.
    let failure_limit = SignInLimit::for_failures_by_email(config, email);
    failure_limit.count_event(&mut *connection).await?;
    if stored_hash.ct_ne(&hash_code(config, email, code)).into() {
        return Ok(Err(CodeRejection::Wrong));
    }
    failure_limit.reset_count(&mut *connection).await?;
    delete_code(connection, config, email).await?;
    Ok(Ok(()))
}

async fn delete_code(
    connection: &mut PgConnection,
    config: &Config,
    email: &Address,
) -> sqlx::Result<()> {
    sqlx::query!(
        "delete from sign_in_codes where email_hash = $1",
        hash_email(config, email)
    )
    .execute(connection)
    .await?;
    Ok(())
}

fn hash_email(config: &Config, email: &Address) -> Vec<u8> {
    compute_keyed_hash(config, &["email", email.as_ref()])
}

fn hash_code(config: &Config, email: &Address, code: &str) -> Vec<u8> {
    compute_keyed_hash(config, &["code", email.as_ref(), code])
}
