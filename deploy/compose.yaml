# The server on PostgreSQL, behind a proxy that gets its own certificate. See docs/deploying.md.
name: ivf-companion

services:
  proxy:
    image: caddy:2
    restart: unless-stopped
    ports: ['80:80', '443:443']
    environment:
      DOMAIN: ${DOMAIN:?Set DOMAIN in deploy/.env}
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data

  server:
    build: ..
    restart: unless-stopped
    stop_grace_period: 30s
    networks: [default, records]
    depends_on:
      database:
        condition: service_healthy
    environment:
      PUBLIC_URL: https://${DOMAIN}
      PROXY_HOPS: 1
      DATABASE_URL: postgres://ivf:${DATABASE_PASSWORD}@database/ivf
      JWT_SECRET: ${JWT_SECRET:?Set JWT_SECRET in deploy/.env}
      SMTP_URL: ${SMTP_URL:-}
      MAIL_FROM: ${MAIL_FROM:-}
    volumes:
      - backups:/data

  database:
    image: postgres:17
    restart: unless-stopped
    networks: [records]
    environment:
      POSTGRES_USER: ivf
      POSTGRES_PASSWORD: ${DATABASE_PASSWORD:?Set DATABASE_PASSWORD in deploy/.env}
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username ivf
      interval: 5s
      start_period: 60s
    volumes:
      - records:/var/lib/postgresql/data

networks:
  records:
    internal: true

volumes:
  backups:
  certificates:
  records:
