module dogear/server

go 1.26.8
