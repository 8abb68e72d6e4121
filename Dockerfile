# The full image has the compiler that better-sqlite3 needs where it cannot fetch a binary.
FROM node:24-bookworm AS build
WORKDIR /source
COPY . .
RUN npm ci --no-audit --no-fund && npm pack --ignore-scripts --pack-destination /tmp
WORKDIR /opt/exhibition
RUN echo '{"allowScripts": {"better-sqlite3": true}}' > package.json \
  && npm install --no-audit --no-fund /tmp/virtual-exhibition-platform-*.tgz

FROM node:24-bookworm-slim
COPY --from=build /opt/exhibition /opt/exhibition
RUN install -d -o node -g node /data
USER node
ENV PATH=/opt/exhibition/node_modules/.bin:$PATH HOST=0.0.0.0 DATA_DIR=/data
VOLUME /data
EXPOSE 3000
HEALTHCHECK CMD node -e "fetch('http://127.0.0.1:' + (process.env.PORT || 3000) + '/api/health').then(reply => process.exit(reply.ok ? 0 : 1))"
ENTRYPOINT ["exhibition"]
CMD ["serve"]
