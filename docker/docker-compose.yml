name: study-timer-friends

services:
  database:
    image: postgres:15
    restart: unless-stopped
    environment:
      POSTGRES_USER: study
      POSTGRES_DB: study
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready -h 127.0.0.1 -U study
      interval: 5s

  api:
    build:
      context: ..
      dockerfile: docker/Dockerfile
    restart: unless-stopped
    # Longer than the server waits for requests in flight.
    stop_grace_period: 15s
    depends_on:
      database:
        condition: service_healthy
    environment:
      DATABASE_URL: postgres://study:${POSTGRES_PASSWORD}@database/study
      SMTP_URL: ${SMTP_URL:?Set SMTP_URL in .env}
      MAIL_FROM: ${MAIL_FROM:?Set MAIL_FROM in .env}
      ALLOWED_EMAIL_DOMAINS: ${ALLOWED_EMAIL_DOMAINS:-}
      CONTACT_EMAIL: ${CONTACT_EMAIL:-}
      ADDRESS_HASH_KEY: ${ADDRESS_HASH_KEY:-}
      TRUST_PROXY: ${TRUST_PROXY:-}
      LOG_LEVEL: ${LOG_LEVEL:-}
    # Loopback only: put a proxy that speaks HTTPS in front.
    ports:
      - 127.0.0.1:${PORT:-3000}:3000

volumes:
  database:
