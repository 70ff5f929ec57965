# The production deployment on one host. See docs/deployment.md.
name: siteround

x-service: &service
  restart: unless-stopped
  logging:
    driver: local

x-server: &server
  <<: *service
  build:
    context: .
    target: server
    additional_contexts:
      tiles: ${MAP_TILES_DIRECTORY:-./map/demo-tiles}
  init: true
  cap_drop: [ALL]
  security_opt: ['no-new-privileges:true']
  environment:
    DATABASE_URL: postgresql://siteround@postgres/siteround
    PGPASSWORD: ${POSTGRES_PASSWORD:?set it in .env}
    SECRET_KEY: ${SECRET_KEY:?set it in .env}
    PUBLIC_URL: ${PUBLIC_URL:?set it in .env}
    CELERY_BROKER_URL: redis://redis:6379/0
    OSRM_URL: http://osrm:5000
    SMTP_HOST: ${SMTP_HOST:?set it in .env}
    SMTP_SENDER: ${SMTP_SENDER:?set it in .env}
    SMTP_PORT: ${SMTP_PORT:-}
    SMTP_USERNAME: ${SMTP_USERNAME:-}
    SMTP_PASSWORD: ${SMTP_PASSWORD:-}
    SMTP_STARTTLS: ${SMTP_STARTTLS:-}
    WEB_CONCURRENCY: ${API_PROCESS_COUNT:-4}
    # The host's TLS proxy connects from the gateway of this subnet.
    FORWARDED_ALLOW_IPS: &subnet ${NETWORK_SUBNET:-172.29.84.0/24}
  volumes:
    - media:/var/lib/siteround/media
  depends_on:
    migrate:
      condition: service_completed_successfully
    redis:
      condition: service_healthy

services:
  migrate:
    <<: *server
    command: [siteround, migrate]
    restart: 'no'
    depends_on:
      postgres:
        condition: service_healthy

  api:
    <<: *server
    ports:
      - 127.0.0.1:${API_PORT:-8000}:8000
    mem_limit: ${API_MEMORY_LIMIT:-2g}
    stop_grace_period: 30s
    healthcheck:
      test:
        - CMD
        - python
        - -c
        - from urllib.request import urlopen; urlopen('http://127.0.0.1:8000/health')
      timeout: 10s
      start_period: 30s

  worker:
    <<: *server
    command:
      [celery, --app=siteround.worker, worker, --concurrency=2, --loglevel=INFO]
    stop_grace_period: 2m

  scheduler:
    <<: *server
    command: [celery, --app=siteround.worker, beat, --loglevel=INFO]

  osrm:
    <<: *service
    build:
      context: .
      target: osrm
    command:
      - osrm-routed
      - region.osrm
      - --max-table-size=2100
      - --max-viaroute-size=1100
      # The access log, at level INFO, holds coordinates.
      - --verbosity=WARNING
    volumes:
      - road-graph:/var/lib/osrm

  postgres:
    <<: *service
    image: postgres:17-bookworm
    # At the default verbosity, a constraint violation logs the whole row.
    command: [postgres, -c, log_error_verbosity=terse]
    environment:
      POSTGRES_USER: siteround
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?set it in .env}
      POSTGRES_INITDB_ARGS: --encoding=UTF8 --locale=C.UTF-8 --data-checksums
    volumes:
      - database:/var/lib/postgresql/data
    shm_size: 256mb
    stop_grace_period: 1m
    healthcheck:
      # During initialization, a temporary server listens on the Unix socket only.
      test: [CMD, pg_isready, --host=127.0.0.1, --username=siteround]
      interval: 5s
      start_period: 1m

  redis:
    <<: *service
    image: redis:7-bookworm
    # With the default appendfsync, a crash loses the tasks of the last two seconds.
    command: [redis-server, --appendonly, 'yes', --appendfsync, always]
    volumes:
      - queue:/data
    healthcheck:
      test: [CMD, redis-cli, ping]
      interval: 5s

networks:
  default:
    ipam:
      config:
        - subnet: *subnet

volumes:
  database:
  media:
  queue:
  road-graph:
