services:
  carpool:
    build: .
    restart: unless-stopped
    init: true
    stop_grace_period: 20s
    # Unlike Docker's default, this driver rotates its files.
    logging:
      driver: local
    env_file: .env
    environment:
      PUBLIC_URL: https://${DOMAIN:?Put DOMAIN=carpool.example.org in a file called .env}
      TRUST_PROXY: "1"
      HOST: 0.0.0.0
      PORT: "3000"
      DATA_DIR: /data
    volumes:
      - data:/data

  # Gets and renews the HTTPS certificate by itself.
  caddy:
    image: caddy:2
    restart: unless-stopped
    logging:
      driver: local
    configs:
      - source: caddyfile
        target: /etc/caddy/Caddyfile
    ports:
      - "80:80"
      - "443:443"
    volumes:
      - certificates:/data

configs:
  caddyfile:
    content: |
      {
        # Caddy's errors would otherwise quote clients' addresses and calendar links.
        log {
          format filter {
            request delete
          }
        }
      }
      ${DOMAIN}
      reverse_proxy carpool:3000

volumes:
  data:
  certificates:
