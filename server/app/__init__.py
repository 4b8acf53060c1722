import zoneinfo

# Use the locked tzdata package. The system database can be older, and then disagrees with the app by an hour.
zoneinfo.reset_tzpath([])
