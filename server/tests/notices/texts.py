CONFIRMATION = (
    "Hi Maya, your booking at Oak Studio is confirmed: Reformer on Wed 13 Jan, 9:00. Reply here if anything changes."
)
