pre-commit:
  parallel: true
  jobs:
    - name: eslint
      glob: '*.{ts,tsx,js,mjs}'
      run: npx eslint --max-warnings 0 --no-warn-ignored {staged_files}
    - name: prettier
      glob: '*.{ts,tsx,js,mjs,json,yml,css}'
      run: npx prettier --check {staged_files}
    - name: rustfmt
      root: server/
      glob: '*.rs'
      run: cargo fmt --all --check
