FROM node:24-bookworm AS build
WORKDIR /src
COPY . .
RUN npm ci && npm pack --pack-destination /tmp
WORKDIR /app
RUN echo '{ "allowScripts": { "better-sqlite3": true } }' > package.json \
  && npm install /tmp/carpool-organizer-*.tgz @valhallajs/valhallajs@3

FROM node:24-bookworm-slim
# The router links to libbsd, which is not part of a minimal Debian.
RUN apt-get update && apt-get install -y --no-install-recommends libbsd0 \
  && rm -rf /var/lib/apt/lists/* \
  && install -d -o node -g node -m 700 /data
COPY --from=build /app /app
USER node
ENV PATH=/app/node_modules/.bin:$PATH HOST=0.0.0.0 PORT=3000 DATA_DIR=/data
VOLUME /data
WORKDIR /data
EXPOSE 3000
HEALTHCHECK CMD ["node", "-e", "fetch('http://127.0.0.1:3000/healthz').then(({ ok }) => process.exit(ok ? 0 : 1))"]
CMD ["carpool", "serve"]
