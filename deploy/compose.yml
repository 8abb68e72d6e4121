# One machine with HTTPS. See docs/operators.md.
# Both services use the host's network: calls need a thousand ports, too many to map one by one.
name: exhibition

services:
  exhibition:
    build: ..
    init: true
    restart: unless-stopped
    network_mode: host
    stop_grace_period: 30s
    env_file: .env
    environment:
      HOST: 127.0.0.1
      PUBLIC_URL: https://${DOMAIN:?set DOMAIN in deploy/.env}
      TRUST_PROXY: 127.0.0.1
      MEDIA_HOST: 0.0.0.0
      MEDIA_PUBLIC_IP: ${MEDIA_PUBLIC_IP:?set MEDIA_PUBLIC_IP in deploy/.env}
    ulimits:
      nofile: 65536
    volumes:
      - data:/data

  # Gets and renews the certificate by itself.
  https:
    image: caddy:2
    restart: unless-stopped
    network_mode: host
    command: caddy reverse-proxy --from ${DOMAIN} --to 127.0.0.1:3000
    ulimits:
      nofile: 65536
    volumes:
      - certificates:/data

volumes:
  data:
  certificates:
