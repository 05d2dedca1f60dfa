# One instance on PostgreSQL, with files on a volume, for a TLS proxy on the same machine.
# Put POSTGRES_PASSWORD (letters and digits) and PUBLIC_URL in .env, with GUIDE_CONTENT for your own content folder.
# docs/operators.md has the other settings, which go there too, and says how far this file has been tried.
services:
  guide:
    build: .
    command: serve --content /content
    init: true
    restart: unless-stopped
    stop_grace_period: 15s
    ports:
      - '127.0.0.1:4700:4700'
    env_file: .env
    environment:
      DATABASE_URL: postgres://guide:${POSTGRES_PASSWORD:?set it in .env}@database/guide
      PUBLIC_URL: ${PUBLIC_URL:?set it in .env}
      TRUSTED_PROXIES: uniquelocal
    volumes:
      - files:/data
      - ${GUIDE_CONTENT:-./content}:/content:ro
    depends_on:
      database:
        condition: service_healthy

  database:
    image: postgres:15
    restart: unless-stopped
    environment:
      POSTGRES_USER: guide
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?set it in .env}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready -h 127.0.0.1 -U guide
      interval: 5s

volumes:
  files:
  database:
