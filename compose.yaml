services:
  carpool:
    build: .
    restart: unless-stopped
    env_file: .env
    environment:
      PUBLIC_URL: https://${DOMAIN:?Put DOMAIN=carpool.example.org in a file called .env}
      TRUST_PROXY: "1"
    volumes:
      - data:/data

  # Gets and renews the HTTPS certificate by itself.
  caddy:
    image: caddy:2
    restart: unless-stopped
    command: caddy reverse-proxy --from ${DOMAIN} --to carpool:3000
    ports:
      - "80:80"
      - "443:443"
    volumes:
      - certificates:/data

volumes:
  data:
  certificates:
