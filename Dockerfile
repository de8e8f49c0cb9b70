FROM node:22-bookworm-slim AS build
WORKDIR /app
COPY . .
# The first install builds; the second keeps only what the server runs on, at the lock file's versions.
RUN npm ci && node scripts/build.js \
  && npm ci --omit=dev --workspaces=false --ignore-scripts

FROM node:22-bookworm-slim
WORKDIR /app
COPY --from=build /app/package.json /app/LICENSE ./
COPY --from=build /app/node_modules node_modules
COPY --from=build /app/dist dist
RUN ln -s /app/dist/server.js /usr/local/bin/ivf-companion && install -d -o node -m 700 /data
USER node
ENV NODE_ENV=production HOST=0.0.0.0 PORT=3000 DATA_DIR=/data
VOLUME /data
EXPOSE 3000
HEALTHCHECK --start-period=60s \
  CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/api/health`).then((reply) => process.exit(reply.ok ? 0 : 1))"]
ENTRYPOINT ["ivf-companion"]
CMD ["serve"]
