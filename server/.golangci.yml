version: '2'
run:
  build-tags: [faults]
linters:
  default: standard
  enable:
    - bodyclose
    - copyloopvar
    - depguard
    - errorlint
    - intrange
    - misspell
    - nilerr
    - nolintlint
    - revive
    - rowserrcheck
    - sqlclosecheck
    - unconvert
    - unparam
    - usestdlibvars
  settings:
    depguard:
      rules:
        production:
          files: ['$all', '!$test', '!**/server/dev/**', '!**/*test/*.go']
          deny:
            - { pkg: github.com/alicebob/miniredis, desc: stand-ins belong to dev and to tests }
            - { pkg: github.com/johannesboyne/gofakes3, desc: stand-ins belong to dev and to tests }
            - { pkg: github.com/emersion/go-smtp, desc: stand-ins belong to dev and to tests }
    misspell:
      # Comments only, since strings hold text in other languages.
      mode: restricted
  exclusions:
    presets: [std-error-handling]
formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [dogear/server]
issues:
  max-issues-per-linter: 0
  max-same-issues: 0
